import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { radius, spacing } from '@/constants/theme';
import { useAnnounceOnChange } from '@/hooks/theme/useAnnounceOnChange';
import { hideToast, useToastStore } from '@/state/toastStore';

import { KeyboardAvoidingArea } from './KeyboardAvoidingArea';
import { Text } from './Text';

const TOAST_DURATION_MS = 3000;
/** Clears the tab bar with the cart bar above it, and any screen's footer. */
const BOTTOM_OFFSET = 132;
/** The keyboard covers the tab bar, so it may cover that much of `BOTTOM_OFFSET`. */
const KEYBOARD_OVERLAP = 56;

export function ToastHost() {
  const { toastId, text, isVisible } = useToastStore();
  useAnnounceOnChange(isVisible ? text : undefined);

  // The area stays mounted, because it only avoids a keyboard that opens after it mounts.
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <KeyboardAvoidingArea bottomInset={KEYBOARD_OVERLAP}>
        <View style={styles.fill}>
          {toastId > 0 && (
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
          )}
        </View>
      </KeyboardAvoidingArea>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none' },
  fill: { flex: 1 },
  wrapper: { bottom: BOTTOM_OFFSET },
  snackbar: { marginHorizontal: spacing.lg, borderRadius: radius.input },
});
