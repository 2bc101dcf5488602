import { useRef, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

interface KeyboardAvoidingAreaProps {
  children: ReactNode;
  /** The safe area padding inside `children`, which the keyboard may cover. */
  bottomInset: number;
}

/** An edge-to-edge Android window does not resize for the keyboard, so both platforms pad. */
export function KeyboardAvoidingArea({ children, bottomInset }: KeyboardAvoidingAreaProps) {
  const containerRef = useRef<View>(null);
  // KeyboardAvoidingView assumes that it starts at the window's top; a banner can move it down.
  const [windowOffset, setWindowOffset] = useState(0);

  return (
    <View
      ref={containerRef}
      onLayout={() => containerRef.current?.measureInWindow((_x, y) => setWindowOffset(y))}
      style={styles.fill}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={windowOffset - bottomInset}
        style={styles.fill}
      >
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
