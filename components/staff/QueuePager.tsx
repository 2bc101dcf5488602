import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet, View, type NativeScrollEvent } from 'react-native';

import { QUEUE_STATUSES, type QueueStatus } from '@/domain/orders/types';
import { BOARD_PADDING, useQueueLayout } from '@/hooks/staff/useQueueLayout';

export interface QueuePagerHandle {
  showColumn(status: QueueStatus): void;
}

interface QueuePagerProps {
  ref: Ref<QueuePagerHandle>;
  onColumnShown(status: QueueStatus): void;
  renderColumn(status: QueueStatus): ReactNode;
}

/** Lays out the three columns: as pages on a phone, and side by side on a tablet. */
export function QueuePager({ ref, onColumnShown, renderColumn }: QueuePagerProps) {
  const { isPaged, columnWidth } = useQueueLayout();
  const scrollView = useRef<ScrollView>(null);

  useImperativeHandle(ref, () => ({
    showColumn: (status) =>
      scrollView.current?.scrollTo({
        x: QUEUE_STATUSES.indexOf(status) * columnWidth,
        animated: false,
      }),
  }));

  function reportColumn({ contentOffset }: NativeScrollEvent) {
    const status = QUEUE_STATUSES[Math.round(contentOffset.x / columnWidth)];
    if (status) onColumnShown(status);
  }

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      scrollEnabled={isPaged}
      snapToInterval={columnWidth}
      disableIntervalMomentum
      decelerationRate="fast"
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) => reportColumn(nativeEvent)}
      contentContainerStyle={styles.board}
    >
      {QUEUE_STATUSES.map((status) => (
        <View key={status} style={{ width: columnWidth }}>
          {renderColumn(status)}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ board: { height: '100%', paddingHorizontal: BOARD_PADDING } });
