import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import type { ApiFailure } from '@/domain/api';
import type { Handover } from '@/domain/orders/api';
import { useScanRefusal } from '@/hooks/staff/useScanRefusal';

import { OrderSummary } from './OrderSummary';
import { ScannerPanel } from './ScannerPanel';

function useAnnouncement(text: string): void {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}

export function ScanSuccess({ handover }: { handover: Handover }) {
  const { t } = useTranslation();
  useAnnouncement(t('staff.handover.done', { pickupNumber: handover.pickupNumber }));
  return (
    <ScannerPanel tone="success" icon="checkmark-circle" title={t('staff.scanner.collected')}>
      <OrderSummary order={handover} />
    </ScannerPanel>
  );
}

export function ScanFailure({ error }: { error: ApiFailure }) {
  const refusal = useScanRefusal(error);
  useAnnouncement(`${refusal.title}. ${refusal.message}`);
  return (
    <ScannerPanel
      {...refusal}
      icon={refusal.tone === 'warning' ? 'alert-circle' : 'close-circle'}
    />
  );
}
