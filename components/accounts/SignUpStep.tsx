import { yupResolver } from '@hookform/resolvers/yup';
import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { FormTextField } from '@/components/common/FormTextField';
import { Notice } from '@/components/common/Notice';
import { signUpFormSchema } from '@/domain/accounts/forms';
import { MAX_REFERRAL_INPUT_LENGTH } from '@/domain/accounts/schemas';
import { hasFailureReason } from '@/domain/api';
import { REFERRAL_VOUCHER_SEN } from '@/domain/loyalty/referrals';
import { useCallable } from '@/hooks/common/useCallable';
import { useFailureText } from '@/hooks/common/useFailureText';
import { useIsOffline } from '@/hooks/common/useIsOffline';
import { useLanguage } from '@/hooks/common/useLanguage';
import { useProfileReload } from '@/hooks/common/useSessionSync';

import { BirthdayField } from './BirthdayField';
import { NameField } from './NameField';
import { PrivacyLink } from './PrivacyLink';
import { SignInLayout } from './SignInLayout';
import { StepHeading } from './StepHeading';

interface SignUpStepProps {
  initialName: string;
  onCancel: () => void;
  isCancelling: boolean;
}

function isReferralFailure(error: unknown): boolean {
  return hasFailureReason(error, 'referralCodeNotFound', 'ownReferralCode', 'alreadyReferred');
}

/** The last step of a first sign-in. It unmounts when the profile exists or the user signs out. */
export function SignUpStep({ initialName, onCancel, isCancelling }: SignUpStepProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const getFailureText = useFailureText();
  const isOffline = useIsOffline();
  const [isConfirmingExit, setIsConfirmingExit] = useState(false);
  const { control, handleSubmit, setError } = useForm({
    resolver: yupResolver(signUpFormSchema),
    defaultValues: { name: initialName, birthday: '', referralCode: '' },
  });
  const creation = useCallable('createProfile', {
    onSuccess: useProfileReload(),
    onError(error) {
      if (!isReferralFailure(error)) return;
      setError('referralCode', { message: getFailureText(error) }, { shouldFocus: true });
    },
  });
  usePreventRemove(true, () => setIsConfirmingExit(true));

  const createProfile = handleSubmit(({ name, birthday, referralCode }) =>
    creation.mutate({ name, birthday: birthday || undefined, referralCode, language }),
  );

  const footer = (
    <>
      {creation.error && !isReferralFailure(creation.error) && (
        <Notice tone="error" message={getFailureText(creation.error)} />
      )}
      <Button
        label={t('accounts.signUp.submit')}
        isLoading={creation.isPending}
        disabledReason={isOffline ? t('accounts.offline') : undefined}
        onPress={createProfile}
      />
    </>
  );

  return (
    <SignInLayout
      navigationIcon="close"
      onNavigationPress={() => setIsConfirmingExit(true)}
      footer={footer}
    >
      <StepHeading title={t('accounts.signUp.title')} message={t('accounts.signUp.message')} />
      <NameField control={control} name="name" autoFocus={!initialName} />
      <Controller
        control={control}
        name="birthday"
        render={({ field: { value, onChange } }) => (
          <BirthdayField
            label={t('accounts.birthday.optionalLabel')}
            hint={t('accounts.birthday.treatHint')}
            value={value}
            onChange={onChange}
            isRemovable
          />
        )}
      />
      <FormTextField
        control={control}
        name="referralCode"
        label={t('accounts.signUp.referralLabel')}
        hint={t('accounts.signUp.referralHint', { amountSen: REFERRAL_VOUCHER_SEN })}
        maxLength={MAX_REFERRAL_INPUT_LENGTH}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <PrivacyLink />
      <ConfirmDialog
        isVisible={isConfirmingExit}
        title={t('accounts.signUp.exitTitle')}
        message={t('accounts.signUp.exitMessage')}
        confirmLabel={t('accounts.signUp.exit')}
        cancelLabel={t('accounts.signUp.stay')}
        isDestructive
        isLoading={isCancelling}
        onConfirm={onCancel}
        onCancel={() => setIsConfirmingExit(false)}
      />
    </SignInLayout>
  );
}
