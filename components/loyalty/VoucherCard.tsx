import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { Text } from '@/components/common/Text';
import { spacing } from '@/constants/theme';
import type { Voucher } from '@/domain/loyalty/types';
import { isVoucherActive } from '@/domain/loyalty/vouchers';
import { useVoucherText } from '@/hooks/loyalty/useVoucherText';
import { useAppTheme } from '@/hooks/theme/useAppTheme';

import { VOUCHER_ICONS } from './voucherIcon';
import { VoucherStatusBadge } from './VoucherStatusBadge';

const PERFORATION_HEIGHT = 68;

interface VoucherCardProps {
  voucher: Voucher;
  now: Date;
  isSelected?: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function VoucherCard({ voucher, now, isSelected, onPress, style }: VoucherCardProps) {
  const { colors } = useAppTheme();
  const { getTitle, getTerms } = useVoucherText();
  const isActive = isVoucherActive(voucher, now);

  return (
    <Card padding={14} isSelected={isSelected} onPress={onPress} style={[styles.card, style]}>
      <IconTile
        icon={VOUCHER_ICONS[voucher.source]}
        tone={isActive ? 'brand' : 'neutral'}
        size={52}
        isRound
      />
      <Svg width={2} height={PERFORATION_HEIGHT}>
        <Line x1={1} x2={1} y2={PERFORATION_HEIGHT} stroke={colors.border} strokeDasharray="4 3" />
      </Svg>
      <View style={styles.text}>
        <Text variant="cardTitle">{getTitle(voucher)}</Text>
        <Text variant="secondary" style={styles.terms}>
          {getTerms(voucher)}
        </Text>
        <VoucherStatusBadge voucher={voucher} now={now} />
      </View>
      {isSelected && <Icon name="checkmark-circle" size={22} tone="link" />}
      {onPress && !isActive && <Icon name="chevron-forward" size={18} tone="secondaryText" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  terms: { marginBottom: 6 },
});
