import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { isTransitionAllowed } from '@/domain/orders/transitions';
import type { Order } from '@/domain/orders/types';
import { useCallable } from '@/hooks/common/useCallable';
import { useFailureText } from '@/hooks/common/useFailureText';
import { useIsOffline } from '@/hooks/common/useIsOffline';

/** Stays mounted after the order leaves `paid`, to tell a member who lost the race with staff. */
export function CancelOrderAction({ order }: { order: Order }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const getFailureText = useFailureText();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = () => setIsConfirming(false);
  const { mutate, isPending, error } = useCallable('cancelOrder', { onSettled: closeDialog });

  return (
    <>
      {error && order.isActive && <Notice tone="warning" message={getFailureText(error)} />}
      {isTransitionAllowed(order.status, 'cancelled', 'member') && (
        <Card padding={0}>
          <ListRow
            icon="close-circle"
            isDestructive
            isDisabled={isOffline}
            title={t('orders.cancel.action')}
            subtitle={t(isOffline ? 'common.offlineTitle' : 'orders.cancel.hint')}
            onPress={() => setIsConfirming(true)}
          />
        </Card>
      )}
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        isLoading={isPending}
        title={t('orders.cancel.title')}
        message={t('orders.cancel.message')}
        confirmLabel={t('orders.cancel.confirm')}
        cancelLabel={t('orders.cancel.keep')}
        onConfirm={() => mutate({ orderId: order.id })}
        onCancel={closeDialog}
      />
    </>
  );
}
