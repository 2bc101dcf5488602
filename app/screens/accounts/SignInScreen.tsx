import { useState } from 'react';

import { CredentialSteps } from '@/components/accounts/CredentialSteps';
import { SigningInStep } from '@/components/accounts/SigningInStep';
import { SignUpStep } from '@/components/accounts/SignUpStep';
import { useCloseWhen } from '@/hooks/accounts/useCloseWhen';
import { useCancelSignUp } from '@/hooks/accounts/useCancelSignUp';
import { useSession } from '@/hooks/common/useSession';

/** The session decides the step, so an interrupted first sign-in resumes where it stopped. */
export function SignInScreen() {
  const { userId, member } = useSession();
  const [providerName, setProviderName] = useState('');
  const cancellation = useCancelSignUp();
  useCloseWhen(Boolean(member) || (cancellation.isSuccess && !userId));

  if (!userId) {
    return <CredentialSteps onProviderCredential={({ name = '' }) => setProviderName(name)} />;
  }
  if (member !== null) return <SigningInStep />;
  return (
    <SignUpStep
      initialName={providerName}
      onCancel={() => cancellation.mutate()}
      isCancelling={cancellation.isPending}
    />
  );
}
