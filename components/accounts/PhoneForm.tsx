import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { FormTextField } from '@/components/common/FormTextField';
import { phoneFormSchema } from '@/domain/accounts/forms';
import { COUNTRY_CALLING_CODE, formatMobileNumber } from '@/domain/accounts/phone';
import { MAX_PHONE_INPUT_LENGTH } from '@/domain/accounts/schemas';
import { useSendCode } from '@/hooks/accounts/useSendCode';
import { useFailureText } from '@/hooks/common/useFailureText';
import { useIsOffline } from '@/hooks/common/useIsOffline';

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
    defaultValues: {
      phone: formatMobileNumber(initialPhone).replace(COUNTRY_CALLING_CODE, '').trim(),
    },
  });

  const sendCode = handleSubmit(({ phone }) => {
    if (!sending.isPending) sending.mutate(phone, { onSuccess: () => onCodeSent(phone) });
  });

  return (
    <>
      <FormTextField
        control={control}
        name="phone"
        label={t('accounts.phone.label')}
        isLabelHidden
        prefix={COUNTRY_CALLING_CODE}
        placeholder={t('accounts.phone.placeholder')}
        formatError={() => t('failures.invalidPhone')}
        error={sending.error ? getFailureText(sending.error) : undefined}
        keyboardType="phone-pad"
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
