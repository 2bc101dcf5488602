import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Divider } from '@/components/common/Divider';
import { Notice } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import { spacing } from '@/constants/theme';
import { useProviderSignIn } from '@/hooks/accounts/useProviders';
import { useFailureText } from '@/hooks/common/useFailureText';
import { useIsOffline } from '@/hooks/common/useIsOffline';
import { useServices } from '@/hooks/common/useRuntime';
import type { SocialCredential } from '@/services/socialSignIn/types';

interface ProviderButtonsProps {
  onCredential: (credential: SocialCredential) => void;
}

export function ProviderButtons({ onCredential }: ProviderButtonsProps) {
  const { t } = useTranslation();
  const { socialSignIn } = useServices();
  const getFailureText = useFailureText();
  const isOffline = useIsOffline();
  const signIn = useProviderSignIn(onCredential);

  return (
    <>
      <View style={styles.separator}>
        <Divider style={styles.line} />
        <Text tone="secondaryText">{t('accounts.signIn.or')}</Text>
        <Divider style={styles.line} />
      </View>
      {signIn.error && <Notice tone="error" message={getFailureText(signIn.error)} />}
      {socialSignIn.availableProviders.map((provider) => (
        <Button
          key={provider}
          label={t('accounts.signIn.continueWith', {
            provider: t(`accounts.providers.${provider}`),
          })}
          icon={`logo-${provider}`}
          variant={provider === 'apple' ? 'contrast' : 'outline'}
          isLoading={signIn.isPending && signIn.variables === provider}
          isDisabled={isOffline || (signIn.isPending && signIn.variables !== provider)}
          onPress={() => signIn.mutate(provider)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  separator: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  line: { flex: 1 },
});
