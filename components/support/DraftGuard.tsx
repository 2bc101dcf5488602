import { useTranslation } from 'react-i18next';

import { DiscardDialog } from '@/components/common/DiscardDialog';

export function DraftGuard({ hasDraft }: { hasDraft: boolean }) {
  const { t } = useTranslation();
  return (
    <DiscardDialog
      hasChanges={hasDraft}
      title={t('support.discardTitle')}
      message={t('support.discardBody')}
      confirmLabel={t('support.discard')}
      cancelLabel={t('support.keepWriting')}
    />
  );
}
