import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/common/Card';
import type { IconName } from '@/components/common/Icon';
import { OptionTile } from '@/components/common/OptionTile';
import { SectionHeader } from '@/components/common/SectionHeader';
import { spacing } from '@/constants/theme';
import type { PaymentMethod } from '@/domain/payments/types';
import { usePreferencesStore } from '@/hooks/common/useAppStores';
import { playHaptic } from '@/services/haptics';

const MIN_TILE_WIDTH = 144;
/** Larger text makes a tile take a whole row. Past this scale it would overflow a small phone. */
const MAX_TILE_SCALE = 1.7;

const METHODS: { method: PaymentMethod; icon: IconName; isOffered: boolean }[] = [
  { method: 'tng', icon: 'wallet-outline', isOffered: true },
  { method: 'fpx', icon: 'business-outline', isOffered: true },
  { method: 'card', icon: 'card-outline', isOffered: true },
  { method: 'applepay', icon: 'logo-apple', isOffered: Platform.OS === 'ios' },
];

/** The "Pay with" card. The choice is saved as the preference `paymentMethod`. */
export function PaymentMethodPicker() {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const selectedMethod = usePreferencesStore((state) => state.paymentMethod);
  const updatePreferences = usePreferencesStore((state) => state.update);

  function selectMethod(paymentMethod: PaymentMethod) {
    playHaptic('selection');
    updatePreferences({ paymentMethod });
  }

  return (
    <Card padding={14} style={styles.card}>
      <SectionHeader size="small" title={t('payments.payWith')} />
      <View role="radiogroup" aria-label={t('payments.payWith')} style={styles.grid}>
        {METHODS.filter(({ isOffered }) => isOffered).map(({ method, icon }) => (
          <OptionTile
            key={method}
            layout="row"
            icon={icon}
            label={t(`payments.methods.${method}`)}
            isSelected={method === selectedMethod}
            onPress={() => selectMethod(method)}
            style={{ minWidth: Math.min(fontScale, MAX_TILE_SCALE) * MIN_TILE_WIDTH }}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
