import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { usePhoneSteps } from '@/hooks/accounts/usePhoneSteps';
import { useCartStore } from '@/hooks/common/useAppStores';
import { useServices } from '@/hooks/common/useRuntime';
import type { SocialCredential } from '@/services/socialSignIn/types';

import { CodeForm } from './CodeForm';
import { PhoneForm } from './PhoneForm';
import { PrivacyLink } from './PrivacyLink';
import { ProviderButtons } from './ProviderButtons';
import { SignInLayout } from './SignInLayout';
import { StepHeading } from './StepHeading';

interface CredentialStepsProps {
  onProviderCredential: (credential: SocialCredential) => void;
}

/** The steps before a session exists: a number and its code, or Apple or Google. */
export function CredentialSteps({ onProviderCredential }: CredentialStepsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { backend } = useServices();
  const hasCart = useCartStore(({ lines }) => lines.length > 0);
  const { phone, isCodeStep, showPhoneStep, showCodeStep } = usePhoneSteps();

  async function signInWithCode(code: string) {
    const { customToken } = await backend.call('verifyCode', { phone, code });
    await backend.auth.signInWithToken(customToken);
  }

  if (isCodeStep) {
    return (
      <SignInLayout navigationIcon="back" onNavigationPress={showPhoneStep}>
        <CodeForm phone={phone} submitCode={signInWithCode} onChangeNumber={showPhoneStep} />
      </SignInLayout>
    );
  }
  return (
    <SignInLayout navigationIcon="close" onNavigationPress={navigation.goBack} hasIllustration>
      <StepHeading
        title={t('accounts.signIn.title')}
        message={t(hasCart ? 'accounts.signIn.cartMessage' : 'accounts.signIn.message')}
      />
      <PhoneForm initialPhone={phone} onCodeSent={showCodeStep} />
      <ProviderButtons onCredential={onProviderCredential} />
      <PrivacyLink />
    </SignInLayout>
  );
}
