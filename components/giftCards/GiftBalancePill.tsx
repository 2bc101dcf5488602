import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/common/Icon';
import { ScalePressable } from '@/components/common/ScalePressable';
import { Text } from '@/components/common/Text';
import { MIN_TOUCH_SIZE, radius } from '@/constants/theme';
import { formatSen } from '@/domain/common/money';
import { createThemedStyles } from '@/hooks/theme/createThemedStyles';

/** Shows the gift balance and opens its history. */
export function GiftBalancePill({ balanceSen }: { balanceSen: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <ScalePressable
      aria-label={t('loyalty.points.giftBalance', { balanceSen })}
      onPress={() => navigation.navigate('BalanceHistory', { account: 'giftBalanceSen' })}
      style={styles.pill}
    >
      <Icon name="wallet-outline" size={17} />
      <Text variant="label" weight="bold" maxFontSizeMultiplier={1.3}>
        {formatSen(balanceSen)}
      </Text>
    </ScalePressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pill: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
