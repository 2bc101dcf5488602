import { useTranslation } from 'react-i18next';

import { isInSeason, isSoldOut } from '@/domain/menu/availability';
import type { MenuItem } from '@/domain/menu/types';
import { useSelectedStore } from '@/hooks/common/useCatalog';
import { useNow } from '@/hooks/common/useNow';

/** Why `item` cannot be ordered now at the selected store, or undefined if it can. */
export function useUnavailableReason(item: MenuItem): string | undefined {
  const { t } = useTranslation();
  const store = useSelectedStore();
  const now = useNow();

  if (!isInSeason(item, now)) return t('menu.problems.outOfSeason');
  if (store && isSoldOut(item, store.id)) return t('menu.item.soldOutAt', { name: store.name });
  return undefined;
}
