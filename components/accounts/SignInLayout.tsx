import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/common/IconButton';
import { Illustration } from '@/components/common/Illustration';
import { Logo } from '@/components/common/Logo';
import { Screen } from '@/components/common/Screen';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/constants/theme';
import { useIsKeyboardVisible } from '@/hooks/common/useIsKeyboardVisible';
import { useAppTheme } from '@/hooks/theme/useAppTheme';

/** The height that the phone step needs below its illustration. */
const FORM_HEIGHT = 620;
const MIN_ILLUSTRATION_SIZE = 96;

interface SignInLayoutProps {
  children: ReactNode;
  navigationIcon: 'back' | 'close';
  onNavigationPress: () => void;
  /** It collapses while the keyboard is open, which keeps the field and its button visible. */
  hasIllustration?: boolean;
  footer?: ReactNode;
}

function HeaderIllustration() {
  const { width, height } = useWindowDimensions();
  const size = Math.max(MIN_ILLUSTRATION_SIZE, Math.min(width * 0.54, height - FORM_HEIGHT));
  return (
    <View style={styles.illustrations}>
      <Illustration name="fruitGroup" size={size * 0.92} />
      <View style={{ marginLeft: -size * 0.18 }}>
        <Illustration name="twoCups" size={size} />
      </View>
    </View>
  );
}

/** The frame that the steps of signing in share. */
export function SignInLayout({ children, navigationIcon, footer, ...props }: SignInLayoutProps) {
  const { t } = useTranslation();
  const { gradients } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();

  const header = (
    <LinearGradient
      colors={gradients.signIn}
      style={[styles.header, { paddingTop: insets.top + spacing.sm }]}
    >
      <View style={styles.bar}>
        <IconButton
          icon={navigationIcon === 'back' ? 'chevron-back' : 'close'}
          label={t(`common.${navigationIcon}`)}
          onPress={props.onNavigationPress}
        />
        <View style={styles.logo}>
          <Logo />
        </View>
      </View>
      {props.hasIllustration && !isKeyboardVisible && <HeaderIllustration />}
    </LinearGradient>
  );

  return (
    <Screen header={header} background="surface" contentStyle={styles.content} footer={footer}>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingBottom: spacing.md,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
    overflow: 'hidden',
  },
  bar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.lg },
  logo: { flex: 1, alignItems: 'center', marginRight: MIN_TOUCH_SIZE },
  illustrations: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center' },
  content: { paddingTop: spacing.xl },
});
