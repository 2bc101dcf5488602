import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/common/BottomSheet';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import { PAUSE_MINUTES } from '@/domain/staff/api';
import { useCallable } from '@/hooks/common/useCallable';
import { useFailureText } from '@/hooks/common/useFailureText';

export function PauseSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const getFailureText = useFailureText();
  const pause = useCallable('pauseOrders');

  return (
    <BottomSheet isVisible title={t('staff.pause.title')} onClose={onClose}>
      <Text tone="secondaryText">{t('staff.pause.message')}</Text>
      {pause.error && <Notice tone="error" message={getFailureText(pause.error)} />}
      {PAUSE_MINUTES.map((minutes) => (
        <Button
          key={minutes}
          variant="secondary"
          icon="pause"
          label={t('staff.pause.duration', { minutes })}
          isLoading={pause.isPending && pause.variables.minutes === minutes}
          isDisabled={pause.isPending && pause.variables.minutes !== minutes}
          onPress={() => pause.mutate({ minutes }, { onSuccess: onClose })}
        />
      ))}
    </BottomSheet>
  );
}
