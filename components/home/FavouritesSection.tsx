import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SectionHeader } from '@/components/common/SectionHeader';
import { FavouriteRow } from '@/components/menu/FavouriteRow';
import { usePricedFavourites } from '@/hooks/menu/usePricedFavourites';

const PREVIEW_COUNT = 2;

export function FavouritesSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entries = usePricedFavourites();
  if (!entries?.length) return null;

  return (
    <>
      <SectionHeader
        title={t('menu.favourites.title')}
        actionLabel={t('common.seeAll')}
        onActionPress={() => navigation.navigate('Favourites')}
      />
      {entries.slice(0, PREVIEW_COUNT).map((entry) => (
        <FavouriteRow key={entry.favourite.id} entry={entry} />
      ))}
    </>
  );
}
