import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ErrorState } from '@/components/common/ErrorState';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { Skeleton } from '@/components/common/Skeleton';
import { SkeletonGroup } from '@/components/common/SkeletonGroup';
import { radius, spacing } from '@/constants/theme';
import type { Order } from '@/domain/orders/types';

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
      <Skeleton height={280} borderRadius={radius.card} />
      <Skeleton height={68} borderRadius={radius.card} />
      <Skeleton height={132} borderRadius={radius.card} />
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

const styles = StyleSheet.create({ skeleton: { gap: spacing.md } });
