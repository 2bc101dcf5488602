import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { ListSkeleton } from './ListSkeleton';
import { QueryContent } from './QueryContent';
import { ScrollArea } from './ScrollArea';

interface ListContentProps<T> {
  query: UseQueryResult<T>;
  skeleton?: ReactNode;
  children(data: T): ReactNode;
}

function PaddedListSkeleton() {
  return (
    <View style={styles.skeleton}>
      <ListSkeleton />
    </View>
  );
}

/** `QueryContent` for a fixed body: the list scrolls itself, and this scrolls the other states. */
export function ListContent<T>({
  query,
  skeleton = <PaddedListSkeleton />,
  children,
}: ListContentProps<T>) {
  if (query.data !== undefined) return children(query.data);
  return (
    <ScrollArea>
      <QueryContent query={query} skeleton={skeleton}>
        {children}
      </QueryContent>
    </ScrollArea>
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
