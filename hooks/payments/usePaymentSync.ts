import { useEffect, useEffectEvent } from 'react';

import type { Payment } from '@/domain/payments/types';
import { useCallable } from '@/hooks/common/useCallable';
import { useLiveQuery } from '@/hooks/common/useLiveData';
import { useOnForeground } from '@/hooks/common/useOnForeground';
import { useServices } from '@/hooks/common/useRuntime';
import { useMemberId } from '@/hooks/common/useSession';
import { isPaymentReturnUrl } from '@/services/webView/classifyUrl';

const MAX_SYNCED_PAYMENT_COUNT = 10;

/**
 * Asks the server to check the member's pending payments at launch, on returning to the app and on
 * the return deep link. A failed request is left to the webhook and the payment job.
 */
export function usePaymentSync(): void {
  const { links } = useServices();
  const memberId = useMemberId();
  const { mutate: syncPayment } = useCallable('syncPayment');
  const { data: pendingPayments } = useLiveQuery<Payment>(
    memberId
      ? {
          path: 'payments',
          where: [
            ['userId', '==', memberId],
            ['status', '==', 'pending'],
          ],
          limit: MAX_SYNCED_PAYMENT_COUNT,
        }
      : undefined,
  );
  const hasLoaded = pendingPayments !== undefined;

  function syncPendingPayments() {
    pendingPayments?.forEach(({ id }) => syncPayment({ paymentId: id }));
  }
  const onSyncNeeded = useEffectEvent(syncPendingPayments);

  useOnForeground(syncPendingPayments);
  useEffect(() => {
    if (!hasLoaded) return undefined;
    onSyncNeeded();
    return links.onUrl((url) => {
      if (isPaymentReturnUrl(url)) onSyncNeeded();
    });
  }, [hasLoaded, links]);
}
