import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '@/components/common/BottomSheet';
import { OptionTile } from '@/components/common/OptionTile';
import { SectionHeader } from '@/components/common/SectionHeader';
import { Text } from '@/components/common/Text';
import { spacing } from '@/constants/theme';
import { getMalaysianDate } from '@/domain/common/time';
import { listPickupSlots } from '@/domain/orders/pickupTime';
import type { Store } from '@/domain/stores/types';
import { useDateFormatter } from '@/hooks/common/useLanguage';
import { useNow } from '@/hooks/common/useNow';
import { useIsLargeText } from '@/hooks/theme/useIsLargeText';

export interface PickupTimeProps {
  /** Undefined means "now". */
  pickupAt: Date | undefined;
  onPickupAtChange: (pickupAt: Date | undefined) => void;
}

interface PickupTimeSheetProps extends PickupTimeProps {
  store: Store;
  waitText: string;
  onClose: () => void;
}

export function PickupTimeSheet({ store, waitText, onClose, ...selection }: PickupTimeSheetProps) {
  const { t } = useTranslation();
  const now = useNow();
  const slots = listPickupSlots(store, now);
  const isToday = (slot: Date) => getMalaysianDate(slot) === getMalaysianDate(now);

  return (
    <BottomSheet isVisible title={t('cart.pickup.title')} onClose={onClose}>
      <OptionTile
        layout="list"
        icon="flash"
        label={t('cart.pickup.now')}
        detail={waitText}
        isSelected={!selection.pickupAt}
        onPress={() => selection.onPickupAtChange(undefined)}
      />
      <SlotGroup title={t('cart.pickup.laterToday')} slots={slots.filter(isToday)} {...selection} />
      <SlotGroup
        title={t('cart.pickup.nextDay')}
        slots={slots.filter((slot) => !isToday(slot))}
        {...selection}
      />
      {slots.length === 0 && <Text tone="secondaryText">{t('cart.pickup.noSlots')}</Text>}
    </BottomSheet>
  );
}

function SlotGroup({
  title,
  slots,
  pickupAt,
  onPickupAtChange,
}: PickupTimeProps & { title: string; slots: Date[] }) {
  const formatDate = useDateFormatter();
  const cellWidth = useIsLargeText() ? '50%' : '33.33%';
  if (slots.length === 0) return null;

  return (
    <>
      <SectionHeader size="small" title={title} />
      <View role="radiogroup" aria-label={title} style={styles.grid}>
        {slots.map((slot) => (
          <View key={slot.getTime()} style={[styles.cell, { width: cellWidth }]}>
            <OptionTile
              label={formatDate(slot, 'time')}
              isSelected={slot.getTime() === pickupAt?.getTime()}
              onPress={() => onPickupAtChange(slot)}
            />
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { flexDirection: 'row', padding: spacing.xs },
});
