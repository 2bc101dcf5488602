import { useTranslation } from 'react-i18next';

import { MAX_FAVOURITE_COUNT } from '@/domain/menu/favourites';
import type { Favourite, ItemSelection } from '@/domain/menu/types';
import { useIsOffline } from '@/hooks/common/useIsOffline';
import { useLiveQuery } from '@/hooks/common/useLiveData';
import { useServices } from '@/hooks/common/useRuntime';
import { useMemberId } from '@/hooks/common/useSession';
import { playHaptic } from '@/services/haptics';
import { showToast } from '@/state/toastStore';

function useFavouritesPath(): string | undefined {
  const memberId = useMemberId();
  return memberId && `users/${memberId}/favourites`;
}

/** The member's favourites, newest first. Reads nothing for a guest. */
export function useFavouritesQuery() {
  const path = useFavouritesPath();
  return useLiveQuery<Favourite>(
    path
      ? { path, orderBy: ['createdAt', 'desc'], limit: MAX_FAVOURITE_COUNT, isPersisted: true }
      : undefined,
  );
}

export function useFavouriteActions() {
  const { t } = useTranslation();
  const { backend, clock, createUniqueId } = useServices();
  const path = useFavouritesPath();
  const isOffline = useIsOffline();
  const favouriteCount = useFavouritesQuery().data?.length ?? 0;

  /** The listener shows the write at once, and reverts it if the server refuses. */
  function submitWrite(write: () => Promise<void>, successText: string) {
    // The SDK would queue an offline write in memory, and lose it at the next launch.
    if (isOffline) {
      showToast(t('menu.favourites.offline'));
      return;
    }
    playHaptic('selection');
    write().then(
      () => showToast(successText),
      () => showToast(t('menu.favourites.saveFailed')),
    );
  }

  return {
    addFavourite({ itemId, sizeCode, choiceIds, addOns }: ItemSelection) {
      if (favouriteCount >= MAX_FAVOURITE_COUNT) {
        showToast(t('menu.favourites.limitReached', { limit: MAX_FAVOURITE_COUNT }));
        return;
      }
      const fields = { itemId, sizeCode, choiceIds, addOns, createdAt: clock.now() };
      submitWrite(
        () => backend.database.setDocument(`${path}/${createUniqueId()}`, fields),
        t('menu.favourites.saved'),
      );
    },
    removeFavourite(favouriteId: string) {
      submitWrite(
        () => backend.database.deleteDocument(`${path}/${favouriteId}`),
        t('menu.favourites.removed'),
      );
    },
  };
}
