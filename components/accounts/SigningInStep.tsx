import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Spinner } from '@/components/common/Spinner';
import { Text } from '@/components/common/Text';
import { spacing } from '@/constants/theme';
import { useIsOffline } from '@/hooks/common/useIsOffline';

import { SignInLayout } from './SignInLayout';

/** Shown from the start of a session until its profile has loaded. */
export function SigningInStep() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  return (
    <SignInLayout navigationIcon="close" onNavigationPress={navigation.goBack} hasIllustration>
      <View style={styles.progress}>
        <Spinner size={32} />
        <Text aria-live="polite" variant="section" align="center">
          {t(isOffline ? 'accounts.offline' : 'accounts.signIn.inProgress')}
        </Text>
      </View>
    </SignInLayout>
  );
}

const styles = StyleSheet.create({
  progress: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
});
