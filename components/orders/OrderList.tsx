import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CART_BAR_CLEARANCE } from '@/components/cart/CartBar';
import { ListSkeleton } from '@/components/common/ListSkeleton';
import { SectionHeader } from '@/components/common/SectionHeader';
import { spacing } from '@/constants/theme';
import { addDaysToDate, getMalaysianDate, type IsoDate } from '@/domain/common/time';
import type { Order } from '@/domain/orders/types';
import { useDateFormatter } from '@/hooks/common/useLanguage';
import { useNow } from '@/hooks/common/useNow';

import { ActiveOrderCard } from './ActiveOrderCard';
import { PastOrderCard } from './PastOrderCard';

const ACTIVE_SECTION = 'active';

type Section = typeof ACTIVE_SECTION | IsoDate;
type Row = Section | Order;

interface OrderListProps {
  activeOrders: Order[];
  pastOrders: Order[];
  isLoadingMore: boolean;
  onEndReached: () => void;
}

function getSection(order: Order): Section {
  return order.isActive ? ACTIVE_SECTION : getMalaysianDate(order.createdAt);
}

/** Inserts each section before its first order. */
function listRows(orders: Order[]): Row[] {
  const sections = orders.map(getSection);
  return orders.flatMap((order, index) =>
    sections[index] === sections[index - 1] ? [order] : [getSection(order), order],
  );
}

function getRowType(row: Row): string {
  if (typeof row === 'string') return 'section';
  return row.isActive ? 'activeOrder' : 'pastOrder';
}

/** The active orders, then the past ones by date. */
export function OrderList({
  activeOrders,
  pastOrders,
  isLoadingMore,
  onEndReached,
}: OrderListProps) {
  const rows = useMemo(
    () => listRows([...activeOrders, ...pastOrders]),
    [activeOrders, pastOrders],
  );

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      getItemType={getRowType}
      keyExtractor={(row) => (typeof row === 'string' ? row : `${getRowType(row)}:${row.id}`)}
      ListFooterComponent={isLoadingMore ? <ListSkeleton rowCount={1} /> : null}
      onEndReached={onEndReached}
      // A new first row must scroll into view, not stay above it.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
    />
  );
}

function renderRow({ item: row }: { item: Row }) {
  if (typeof row === 'string') return <SectionTitle section={row} />;
  return (
    <View style={styles.row}>
      {/* The key keeps a recycled card's dialog from passing to another order. */}
      {row.isActive ? <ActiveOrderCard key={row.id} order={row} /> : <PastOrderCard order={row} />}
    </View>
  );
}

function SectionTitle({ section }: { section: Section }) {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const today = getMalaysianDate(useNow());
  const namedSections = {
    [ACTIVE_SECTION]: t('orders.sections.active'),
    [today]: t('orders.sections.today'),
    [addDaysToDate(today, -1)]: t('orders.sections.yesterday'),
  };

  return (
    <View style={styles.section}>
      <SectionHeader
        size="small"
        title={namedSections[section] ?? formatDate(section, 'longDate')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingBottom: CART_BAR_CLEARANCE },
  section: { paddingVertical: spacing.sm },
  row: { paddingBottom: 10 },
});
