import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { radius, spacing } from '@/constants/theme';
import { useAnnounceOnChange } from '@/hooks/theme/useAnnounceOnChange';
import { hideToast, useToastStore } from '@/state/toastStore';

import { Text } from './Text';

const TOAST_DURATION_MS = 3000;
/** Clears the tab bar with the cart bar above it, and any screen's footer. */
const BOTTOM_OFFSET = 132;

export function ToastHost() {
  const { toastId, text, isVisible } = useToastStore();
  useAnnounceOnChange(isVisible ? text : undefined);

  if (toastId === 0) return null;
  return (
    <Snackbar
      key={toastId}
      visible={isVisible}
      duration={TOAST_DURATION_MS}
      onDismiss={hideToast}
      wrapperStyle={styles.wrapper}
      style={styles.snackbar}
    >
      <Text variant="label" tone="onInverse">
        {text}
      </Text>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: BOTTOM_OFFSET, pointerEvents: 'none' },
  snackbar: { marginHorizontal: spacing.lg, borderRadius: radius.input },
});
