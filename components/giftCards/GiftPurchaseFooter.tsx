import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import { TextLink } from '@/components/common/TextLink';
import { spacing } from '@/constants/theme';
import { formatSen } from '@/domain/common/money';
import type { GiftPurchaseState } from '@/hooks/giftCards/useGiftPurchase';

interface GiftPurchaseFooterProps {
  purchase: GiftPurchaseState;
  isGift: boolean;
  disabledReason?: string;
  onChangeMethod(): void;
}

export function GiftPurchaseFooter({
  purchase,
  isGift,
  disabledReason,
  onChangeMethod,
}: GiftPurchaseFooterProps) {
  const { t } = useTranslation();
  const method = t(`payments.methods.${purchase.paymentMethod}`);

  return (
    <>
      {purchase.failureText ? <Notice tone="error" message={purchase.failureText} /> : null}
      {/* The recipient's fields push the payment method picker below the visible area. */}
      {isGift && !disabledReason && (
        <View style={styles.method}>
          <Text variant="secondary" maxFontSizeMultiplier={1.4} style={styles.methodText}>
            {t('giftCards.purchase.payingWith', { method })}
          </Text>
          <TextLink label={t('common.change')} onPress={onChangeMethod} />
        </View>
      )}
      <Button
        label={t(isGift ? 'giftCards.purchase.send' : 'giftCards.purchase.buy')}
        amount={formatSen(purchase.amountSen)}
        isLoading={purchase.isSubmitting}
        disabledReason={disabledReason}
        onPress={purchase.submitPurchase}
      />
    </>
  );
}

const styles = StyleSheet.create({
  method: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.xs,
  },
  methodText: { flex: 1 },
});
