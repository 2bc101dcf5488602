import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { CodeForm } from '@/components/accounts/CodeForm';
import { PhoneForm } from '@/components/accounts/PhoneForm';
import { SignInLayout } from '@/components/accounts/SignInLayout';
import { StepHeading } from '@/components/accounts/StepHeading';
import { useCloseWhen } from '@/hooks/accounts/useCloseWhen';
import { usePhoneSteps } from '@/hooks/accounts/usePhoneSteps';
import { useServices } from '@/hooks/common/useRuntime';
import { useMember } from '@/hooks/common/useSession';
import { showToast } from '@/state/toastStore';

export function LinkPhoneScreen({ navigation }: ScreenProps<'LinkPhone'>) {
  const { t } = useTranslation();
  const { backend } = useServices();
  const isVerified = Boolean(useMember()?.phone);
  const { phone, isCodeStep, showPhoneStep, showCodeStep } = usePhoneSteps(isVerified);
  useCloseWhen(isVerified);

  async function linkPhone(code: string) {
    await backend.call('linkPhone', { phone, code });
    showToast(t('accounts.linkPhone.linked'));
  }

  return (
    <SignInLayout
      navigationIcon="back"
      onNavigationPress={navigation.goBack}
      hasIllustration={!isCodeStep}
    >
      {isCodeStep ? (
        <CodeForm phone={phone} submitCode={linkPhone} onChangeNumber={showPhoneStep} />
      ) : (
        <>
          <StepHeading
            title={t('accounts.linkPhone.title')}
            message={t('accounts.linkPhone.message')}
          />
          <PhoneForm initialPhone={phone} onCodeSent={showCodeStep} autoFocus />
        </>
      )}
    </SignInLayout>
  );
}
