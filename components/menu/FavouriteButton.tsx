import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/IconButton';
import { findFavourite } from '@/domain/menu/favourites';
import type { ItemSelection } from '@/domain/menu/types';
import { useMemberId } from '@/hooks/common/useSession';
import { useFavouriteActions, useFavouritesQuery } from '@/hooks/menu/useFavourites';
import { showToast } from '@/state/toastStore';

interface FavouriteButtonProps {
  selection: ItemSelection;
  /** Why `selection` cannot be saved yet. */
  incompleteReason?: string;
}

/** Filled while exactly this size, these options and these add-ons are saved. */
export function FavouriteButton({ selection, incompleteReason }: FavouriteButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isGuest = useMemberId() === undefined;
  const favourite = findFavourite(useFavouritesQuery().data ?? [], selection);
  const { addFavourite, removeFavourite } = useFavouriteActions();

  function toggleFavourite() {
    if (isGuest) navigation.navigate('SignIn');
    else if (favourite) removeFavourite(favourite.id);
    else if (incompleteReason) showToast(incompleteReason);
    else addFavourite(selection);
  }

  return (
    <IconButton
      icon={favourite ? 'heart' : 'heart-outline'}
      tone={favourite ? 'link' : 'text'}
      isRound
      label={t(favourite ? 'menu.favourites.remove' : 'menu.favourites.add')}
      onPress={toggleFavourite}
    />
  );
}
