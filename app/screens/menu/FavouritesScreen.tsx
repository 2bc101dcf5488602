import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CART_BAR_CLEARANCE, CartBar } from '@/components/cart/CartBar';
import { BrowseMenuState } from '@/components/common/BrowseMenuState';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { ErrorState } from '@/components/common/ErrorState';
import { ListSkeleton } from '@/components/common/ListSkeleton';
import { Screen } from '@/components/common/Screen';
import { FavouriteRow } from '@/components/menu/FavouriteRow';
import { useIsOffline } from '@/hooks/common/useIsOffline';
import { useFavouriteActions, useFavouritesQuery } from '@/hooks/menu/useFavourites';
import { usePricedFavourites, type PricedFavourite } from '@/hooks/menu/usePricedFavourites';
import { useBottomInset } from '@/hooks/theme/useBottomInset';

/** `MAX_FAVOURITE_COUNT` bounds the list, so it needs no virtualisation. */
export function FavouritesScreen() {
  const { t } = useTranslation();
  const entries = usePricedFavourites();
  const { isError, refetch } = useFavouritesQuery();
  const isOffline = useIsOffline();
  const { removeFavourite } = useFavouriteActions();
  const [entryToRemove, setEntryToRemove] = useState<PricedFavourite>();
  const paddingBottom = CART_BAR_CLEARANCE + useBottomInset();

  function confirmRemoval() {
    if (entryToRemove) removeFavourite(entryToRemove.favourite.id);
    setEntryToRemove(undefined);
  }

  function renderBody() {
    if (!entries) {
      return isError || isOffline ? (
        <ErrorState isOffline={isOffline} onRetry={() => void refetch()} />
      ) : (
        <ListSkeleton />
      );
    }
    if (entries.length === 0) {
      return (
        <BrowseMenuState
          illustration="twoCups"
          title={t('menu.favourites.emptyTitle')}
          message={t('menu.favourites.emptyMessage')}
        />
      );
    }
    return entries.map((entry) => (
      <FavouriteRow key={entry.favourite.id} entry={entry} onRemove={setEntryToRemove} />
    ));
  }

  return (
    <Screen
      title={t('menu.favourites.title')}
      contentStyle={{ paddingBottom }}
      overlay={<CartBar />}
    >
      {renderBody()}
      <ConfirmDialog
        isVisible={entryToRemove !== undefined}
        icon="heart-dislike"
        title={t('menu.favourites.removeTitle')}
        message={t('menu.favourites.removeMessage')}
        confirmLabel={t('common.remove')}
        isDestructive
        onConfirm={confirmRemoval}
        onCancel={() => setEntryToRemove(undefined)}
      />
    </Screen>
  );
}
