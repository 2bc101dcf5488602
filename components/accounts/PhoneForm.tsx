import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { phoneFormSchema } from '@/domain/accounts/forms';
import { formatNationalNumber } from '@/domain/accounts/phone';
import { MAX_PHONE_INPUT_LENGTH } from '@/domain/accounts/schemas';
import { useSendCode } from '@/hooks/accounts/useSendCode';
import { useFailureText } from '@/hooks/common/useFailureText';
import { useIsOffline } from '@/hooks/common/useIsOffline';

import { MobileNumberField } from './MobileNumberField';

interface PhoneFormProps {
  /** E.164, or empty. */
  initialPhone: string;
  onCodeSent: (phone: string) => void;
  autoFocus?: boolean;
}

export function PhoneForm({ initialPhone, onCodeSent, autoFocus }: PhoneFormProps) {
  const { t } = useTranslation();
  const getFailureText = useFailureText();
  const isOffline = useIsOffline();
  const sending = useSendCode();
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(phoneFormSchema),
    defaultValues: { phone: formatNationalNumber(initialPhone) },
  });

  const sendCode = handleSubmit(({ phone }) => {
    if (!sending.isPending) sending.mutate(phone, { onSuccess: () => onCodeSent(phone) });
  });

  return (
    <>
      <MobileNumberField
        control={control}
        name="phone"
        label={t('accounts.phone.label')}
        isLabelHidden
        error={sending.error ? getFailureText(sending.error) : undefined}
        autoComplete="tel"
        autoFocus={autoFocus}
        maxLength={MAX_PHONE_INPUT_LENGTH}
        onSubmitEditing={() => void sendCode()}
      />
      <Button
        label={t('accounts.phone.sendCode')}
        isLoading={sending.isPending}
        disabledReason={isOffline ? t('accounts.offline') : undefined}
        onPress={sendCode}
      />
    </>
  );
}
