import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';
import { useIsOffline } from '@/hooks/common/useIsOffline';

interface SectionFallbackProps {
  query: UseQueryResult<unknown>;
  failureTitle: string;
  skeleton: ReactNode;
}

/** The loading, offline or error state of one section whose query has no data yet. */
export function SectionFallback({ query, failureTitle, skeleton }: SectionFallbackProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (!isOffline && !query.isError) return skeleton;

  return (
    <Notice
      tone="warning"
      icon={isOffline ? 'cloud-offline-outline' : undefined}
      title={failureTitle}
      message={t(isOffline ? 'common.offlineMessage' : 'common.errorMessage')}
      actionLabel={t('common.retry')}
      onActionPress={() => void query.refetch()}
    />
  );
}
