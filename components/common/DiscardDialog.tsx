import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from './ConfirmDialog';

interface DiscardDialogProps {
  hasChanges: boolean;
  /** What would be lost. It selects the wording. */
  subject: 'changes' | 'gift' | 'message';
}

/** Asks before the screen closes while `hasChanges`, by button, gesture or Android's back. */
export function DiscardDialog({ hasChanges, subject }: DiscardDialogProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  function discardChanges() {
    setBlockedAction(undefined);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmDialog
      title={t(`common.discard.${subject}.title`)}
      message={t(`common.discard.${subject}.message`)}
      confirmLabel={t(`common.discard.${subject}.confirm`)}
      cancelLabel={t(`common.discard.${subject}.cancel`)}
      isVisible={blockedAction !== undefined}
      isDestructive
      onConfirm={discardChanges}
      onCancel={() => setBlockedAction(undefined)}
    />
  );
}
