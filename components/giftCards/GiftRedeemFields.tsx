import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/common/FormTextField';
import { Notice } from '@/components/common/Notice';
import { formatSen } from '@/domain/common/money';
import { MAX_GIFT_INPUT_LENGTH } from '@/domain/giftCards/api';
import type { GiftRedemptionState } from '@/hooks/giftCards/useGiftRedemption';
import { useAnnounceOnChange } from '@/hooks/theme/useAnnounceOnChange';

import { GiftCardFace } from './GiftCardFace';

interface GiftRedeemFieldsProps {
  redemption: GiftRedemptionState;
  balanceSen: number;
}

export function GiftRedeemFields({ redemption, balanceSen }: GiftRedeemFieldsProps) {
  const { t } = useTranslation();
  const { control, redeemedSen, failureText, submitCode } = redemption;
  const successText = redeemedSen
    ? t('giftCards.redeem.added', { amountSen: redeemedSen })
    : undefined;
  useAnnounceOnChange(successText);

  return (
    <>
      <GiftCardFace
        caption={t('giftCards.face.balance')}
        amountText={formatSen(balanceSen)}
        isCompact
      />
      {successText ? (
        <Notice tone="success" title={successText} message={t('giftCards.redeem.usage')} />
      ) : null}
      <FormTextField
        control={control}
        name="code"
        label={t('giftCards.redeem.codeLabel')}
        placeholder={t('giftCards.redeem.codePlaceholder')}
        hint={t('giftCards.redeem.codeHint')}
        error={failureText}
        formatError={() => t('giftCards.redeem.codeRequired')}
        maxLength={MAX_GIFT_INPUT_LENGTH}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="done"
        onSubmitEditing={submitCode}
      />
    </>
  );
}
