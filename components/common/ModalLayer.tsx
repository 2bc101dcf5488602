import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { Keyboard, Modal, Pressable, StyleSheet, View } from 'react-native';

import { createThemedStyles } from '@/hooks/theme/createThemedStyles';

import { KeyboardAvoidingArea } from './KeyboardAvoidingArea';

interface ModalLayerProps {
  isVisible: boolean;
  /** Called for the scrim, Android's back button, VoiceOver's escape gesture and navigation. */
  onDismiss: () => void;
  position: 'center' | 'bottom';
  bottomInset?: number;
  children: ReactNode;
}

/** A native modal, because a JavaScript portal neither covers native screens nor traps focus. */
export function ModalLayer({ isVisible, onDismiss, position, ...props }: ModalLayerProps) {
  const styles = useStyles();
  const navigation = useNavigation();

  // A modal stays above the screen that a tapped push or a paid order opens.
  useEffect(
    () => (isVisible ? navigation.addListener('blur', onDismiss) : undefined),
    [isVisible, navigation, onDismiss],
  );

  // KeyboardAvoidingView does not avoid a keyboard that opened before it mounted.
  useEffect(() => {
    if (isVisible) Keyboard.dismiss();
  }, [isVisible]);

  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onDismiss}
    >
      <View style={styles.scrim} onAccessibilityEscape={onDismiss}>
        <KeyboardAvoidingArea bottomInset={props.bottomInset ?? 0}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onDismiss}
            style={StyleSheet.absoluteFill}
          />
          <View style={[styles.content, styles[position]]}>{props.children}</View>
        </KeyboardAvoidingArea>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  content: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  center: { justifyContent: 'center' },
  bottom: { justifyContent: 'flex-end' },
}));
