import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/common/Badge';
import type { IconName } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { Spinner } from '@/components/common/Spinner';
import { formatMobileNumber } from '@/domain/accounts/phone';
import type { Member } from '@/domain/accounts/types';
import { useLinkedProviders, useProviderLinking } from '@/hooks/accounts/useProviders';
import { useFailureText } from '@/hooks/common/useFailureText';
import { useIsOffline } from '@/hooks/common/useIsOffline';
import { useServices } from '@/hooks/common/useRuntime';

import { RowSection } from './RowSection';

interface MethodRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  isLinked: boolean;
  isLoading?: boolean;
  onLink: () => void;
}

function MethodRow({ isLinked, isLoading, onLink, ...rowProps }: MethodRowProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (isLinked) {
    const badge = <Badge label={t('profile.methods.linked')} tone="success" icon="checkmark" />;
    return <ListRow {...rowProps} iconTone="neutral" trailing={badge} />;
  }
  if (isLoading) return <ListRow {...rowProps} iconTone="neutral" trailing={<Spinner />} />;
  return (
    <ListRow
      {...rowProps}
      iconTone="neutral"
      actionLabel={t('profile.methods.link')}
      isDisabled={isOffline}
      onPress={onLink}
    />
  );
}

export function SignInMethods({ member }: { member: Member }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getFailureText = useFailureText();
  const { availableProviders } = useServices().socialSignIn;
  const { data: linkedProviders = [], isPending } = useLinkedProviders();
  const linking = useProviderLinking();
  // An Apple account that was linked on an iPhone is listed on Android too.
  const providers = [...new Set([...availableProviders, ...linkedProviders])];

  return (
    <RowSection
      title={t('profile.sections.methods')}
      notice={linking.error && <Notice tone="error" message={getFailureText(linking.error)} />}
    >
      <MethodRow
        icon="call"
        title={t('accounts.phone.label')}
        subtitle={member.phone && formatMobileNumber(member.phone)}
        isLinked={Boolean(member.phone)}
        onLink={() => navigation.navigate('LinkPhone')}
      />
      {providers.map((provider) => (
        <MethodRow
          key={provider}
          icon={`logo-${provider}`}
          title={t(`accounts.providers.${provider}`)}
          isLinked={linkedProviders.includes(provider)}
          isLoading={isPending || (linking.isPending && linking.variables === provider)}
          onLink={() => linking.mutate(provider)}
        />
      ))}
    </RowSection>
  );
}
