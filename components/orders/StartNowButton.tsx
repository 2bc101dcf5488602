import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { useCallable } from '@/hooks/common/useCallable';
import { useFailureText } from '@/hooks/common/useFailureText';
import { useIsOffline } from '@/hooks/common/useIsOffline';

export function StartNowButton({ orderId }: { orderId: string }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const getFailureText = useFailureText();
  const { mutate, isPending, error } = useCallable('startOrderNow');

  return (
    <>
      {error && <Notice tone="error" message={getFailureText(error)} />}
      <Button
        icon="flash"
        label={t('orders.startNow')}
        isLoading={isPending}
        disabledReason={isOffline ? t('common.offlineTitle') : undefined}
        onPress={() => mutate({ orderId })}
      />
    </>
  );
}
