import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/common/Card';
import { ErrorState } from '@/components/common/ErrorState';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { Skeleton } from '@/components/common/Skeleton';
import { SkeletonGroup } from '@/components/common/SkeletonGroup';
import { radius, spacing } from '@/constants/theme';
import type { Order } from '@/domain/orders/types';

const ROW_WIDTHS = ['55%', '70%'] as const;

/** The screen of an order that is still loading or could not be read. */
export function OrderPlaceholder({
  title,
  query,
}: {
  title: string;
  query: UseQueryResult<Order | null>;
}) {
  const { t } = useTranslation();
  const skeleton = (
    <SkeletonGroup style={styles.skeleton}>
      <Card style={styles.summary}>
        <Skeleton width={96} height={12} />
        <Skeleton width={120} height={36} />
        <Skeleton width={176} height={176} borderRadius={radius.card} />
        <Skeleton width="85%" height={14} />
      </Card>
      {ROW_WIDTHS.map((width) => (
        <Card key={width} style={styles.row}>
          <Skeleton width={44} height={44} borderRadius={radius.input} />
          <Skeleton width={width} height={14} />
        </Card>
      ))}
    </SkeletonGroup>
  );

  return (
    <Screen title={title}>
      <QueryContent query={query} skeleton={skeleton}>
        {() => <ErrorState message={t('failures.notFound')} onRetry={() => void query.refetch()} />}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  summary: { alignItems: 'center', gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
