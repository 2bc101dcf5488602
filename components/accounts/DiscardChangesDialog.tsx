import { useTranslation } from 'react-i18next';

import { DiscardDialog } from '@/components/common/DiscardDialog';

/** `DiscardDialog` with the wording for an unsaved form. */
export function DiscardChangesDialog({ hasChanges }: { hasChanges: boolean }) {
  const { t } = useTranslation();
  return (
    <DiscardDialog
      hasChanges={hasChanges}
      title={t('profile.details.discardTitle')}
      message={t('profile.details.discardMessage')}
      confirmLabel={t('profile.details.discard')}
      cancelLabel={t('profile.details.keepEditing')}
    />
  );
}
