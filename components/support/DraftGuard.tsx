import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';

/** Asks before the screen closes with unsent text, by button, gesture or Android's back. */
export function DraftGuard({ hasDraft }: { hasDraft: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasDraft, ({ data }) => setBlockedAction(data.action));

  function discardDraft() {
    setBlockedAction(undefined);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmDialog
      isVisible={blockedAction !== undefined}
      isDestructive
      title={t('support.discardTitle')}
      message={t('support.discardBody')}
      confirmLabel={t('support.discard')}
      cancelLabel={t('support.keepWriting')}
      onConfirm={discardDraft}
      onCancel={() => setBlockedAction(undefined)}
    />
  );
}
