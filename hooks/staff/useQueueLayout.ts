import { useWindowDimensions } from 'react-native';

import { spacing } from '@/constants/theme';
import { QUEUE_STATUSES } from '@/domain/orders/types';

const MIN_TABLET_WIDTH = 700;
/** The part of the screen's width that shows the edge of the next page. */
const NEXT_PAGE_WIDTH = 26;

/** Each column has this padding on both sides; with the board's own it makes the screen margin. */
export const COLUMN_PADDING = 6;
export const BOARD_PADDING = spacing.lg - COLUMN_PADDING;

/** A phone pages through the columns; a tablet shows all three. */
export function useQueueLayout() {
  const { width, fontScale } = useWindowDimensions();
  const isPaged = width / fontScale < MIN_TABLET_WIDTH;
  const columnWidth = isPaged
    ? width - BOARD_PADDING - NEXT_PAGE_WIDTH
    : (width - 2 * BOARD_PADDING) / QUEUE_STATUSES.length;
  return { isPaged, columnWidth };
}
