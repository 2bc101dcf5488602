import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isSoldOut } from '@/domain/menu/availability';
import type { MenuItem } from '@/domain/menu/types';
import { useCallable } from '@/hooks/common/useCallable';
import { useFailureText } from '@/hooks/common/useFailureText';
import { useStaffStoreId } from '@/hooks/common/useSession';
import { playHaptic } from '@/services/haptics';
import { showToast } from '@/state/toastStore';

/** Reads and optimistically sets the availability of menu items at the staff member's store. */
export function useItemAvailability() {
  const { t } = useTranslation();
  const getFailureText = useFailureText();
  const storeId = useStaffStoreId();
  // The scope sends the requests in the order of the taps.
  const { mutateAsync } = useCallable('setItemAvailability', { scope: { id: 'availability' } });
  // Keyed by object identity, so a request stops applying when its item's next version arrives.
  const [requests, setRequests] = useState<ReadonlyMap<MenuItem, boolean>>(new Map());

  const setAvailability = useCallback(
    async (item: MenuItem, isAvailable: boolean) => {
      playHaptic('selection');
      setRequests((current) => new Map(current).set(item, isAvailable));
      try {
        await mutateAsync({ itemId: item.id, isAvailable });
      } catch (error) {
        setRequests((current) => new Map([...current].filter(([key]) => key !== item)));
        playHaptic('error');
        showToast(t('staff.soldOut.notSaved', { name: item.name, reason: getFailureText(error) }));
      }
    },
    [getFailureText, mutateAsync, t],
  );

  const isItemAvailable = (item: MenuItem) => requests.get(item) ?? !isSoldOut(item, storeId);
  return { isItemAvailable, setAvailability };
}
