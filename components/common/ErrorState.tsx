import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  onRetry: () => void;
  title?: string;
  message?: string;
  isOffline?: boolean;
}

export function ErrorState({ onRetry, title, message, isOffline }: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="spilledCup"
      title={title ?? t('common.errorTitle')}
      message={message ?? t(isOffline ? 'common.offlineMessage' : 'common.errorMessage')}
      actionLabel={t('common.retry')}
      onActionPress={onRetry}
    />
  );
}
