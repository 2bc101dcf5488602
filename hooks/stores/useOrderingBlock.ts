import { useTranslation } from 'react-i18next';

import { getOpeningStatus } from '@/domain/stores/openingHours';
import type { Store } from '@/domain/stores/types';
import { useNow } from '@/hooks/common/useNow';

import { describeNextOpening } from './hoursText';

/** Says why `store` takes no orders at the moment, if it takes none. */
export function useOrderingBlock(store: Store | undefined): string | undefined {
  const { t } = useTranslation();
  const now = useNow();
  if (!store) return undefined;

  const { name, pausedUntil } = store;
  const { blockedReason, opensAt, closesAt } = getOpeningStatus(store, now);
  switch (blockedReason) {
    case 'storeClosed':
      return opensAt
        ? t('stores.blocked.closedUntil', { name, opening: describeNextOpening(t, opensAt, now) })
        : t('stores.blocked.closed', { name });
    case 'storeClosing':
      return t('stores.blocked.closing', { name, closesAt });
    case 'storePaused':
      return t('stores.blocked.paused', { name, pausedUntil });
    case undefined:
      return undefined;
  }
}
