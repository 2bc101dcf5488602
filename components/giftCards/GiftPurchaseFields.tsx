import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MobileNumberField } from '@/components/accounts/MobileNumberField';
import { FormTextField } from '@/components/common/FormTextField';
import { Notice } from '@/components/common/Notice';
import { OptionTile } from '@/components/common/OptionTile';
import { SectionHeader } from '@/components/common/SectionHeader';
import { PaymentMethodPicker } from '@/components/payments/PaymentMethodPicker';
import { spacing } from '@/constants/theme';
import { formatSenCompact } from '@/domain/common/money';
import { MAX_GIFT_INPUT_LENGTH, MAX_GIFT_MESSAGE_LENGTH } from '@/domain/giftCards/api';
import { GIFT_CARD_AMOUNTS_SEN } from '@/domain/giftCards/types';
import type { GiftPurchaseState } from '@/hooks/giftCards/useGiftPurchase';

import { GiftCardFace } from './GiftCardFace';

type FormProps = Pick<GiftPurchaseState, 'control'>;

export function GiftPurchaseFields({ control, isGift }: FormProps & { isGift: boolean }) {
  const { t } = useTranslation();
  const { field: amount } = useController({ control, name: 'amountSen' });

  return (
    <>
      <GiftCardFace
        caption={t(isGift ? 'giftCards.face.gift' : 'giftCards.face.self')}
        amountText={formatSenCompact(amount.value)}
      />
      <View style={styles.amountField}>
        <SectionHeader size="small" title={t('giftCards.purchase.amount')} />
        <View role="radiogroup" aria-label={t('giftCards.purchase.amount')} style={styles.amounts}>
          {GIFT_CARD_AMOUNTS_SEN.map((amountSen) => (
            <OptionTile
              key={amountSen}
              label={formatSenCompact(amountSen)}
              isSelected={amountSen === amount.value}
              onPress={() => amount.onChange(amountSen)}
            />
          ))}
        </View>
      </View>
      {isGift ? (
        <RecipientFields control={control} />
      ) : (
        <Notice icon="wallet" message={t('giftCards.purchase.selfNote')} />
      )}
      <PaymentMethodPicker />
    </>
  );
}

function RecipientFields({ control }: FormProps) {
  const { t } = useTranslation();

  return (
    <>
      <MobileNumberField
        control={control}
        name="recipientPhone"
        label={t('giftCards.purchase.recipient')}
        hint={t('giftCards.purchase.recipientHint')}
        // Autofill would offer the buyer's own number.
        autoComplete="off"
        maxLength={MAX_GIFT_INPUT_LENGTH}
      />
      <FormTextField
        control={control}
        name="message"
        label={t('giftCards.purchase.message')}
        placeholder={t('giftCards.purchase.messagePlaceholder')}
        multiline
        hasCounter
        maxLength={MAX_GIFT_MESSAGE_LENGTH}
      />
    </>
  );
}

const styles = StyleSheet.create({
  amountField: { gap: 6 },
  amounts: { flexDirection: 'row', gap: spacing.sm },
});
