import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/theme/createThemedStyles';
import { useReducedMotion } from '@/hooks/theme/useReducedMotion';

import { IconButton } from './IconButton';
import { ModalLayer } from './ModalLayer';
import { Text } from './Text';

const SLIDE_DISTANCE = 240;

interface BottomSheetProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
  footer?: ReactNode;
}

export function BottomSheet({ isVisible, ...panelProps }: BottomSheetProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <ModalLayer
      isVisible={isVisible}
      onDismiss={panelProps.onClose}
      position="bottom"
      bottomInset={bottom}
    >
      <SheetPanel {...panelProps} />
    </ModalLayer>
  );
}

/** Mounts each time the modal opens, which starts the slide. */
function SheetPanel({ title, onClose, children, footer }: Omit<BottomSheetProps, 'isVisible'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const isReducedMotion = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(isReducedMotion ? 0 : SLIDE_DISTANCE));

  useEffect(() => {
    const slide = Animated.timing(translateY, {
      toValue: 0,
      duration: 260,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    slide.start();
    return () => slide.stop();
  }, [translateY]);

  return (
    <Animated.View style={[styles.sheet, { paddingBottom: bottom, transform: [{ translateY }] }]}>
      <View style={styles.header}>
        <Text role="heading" variant="section" style={styles.title}>
          {title}
        </Text>
        <IconButton
          icon="close"
          variant="muted"
          isRound
          label={t('common.close')}
          onPress={onClose}
        />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sheet: {
    width: '100%',
    maxWidth: 560,
    maxHeight: '88%',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
}));
