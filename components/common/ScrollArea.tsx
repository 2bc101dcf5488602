import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

/** Fills a fixed body with a message, which scrolls on a small phone or with large text. */
export function ScrollArea({ children }: PropsWithChildren) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
