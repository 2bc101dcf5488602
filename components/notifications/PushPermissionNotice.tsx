import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Notice } from '@/components/common/Notice';
import { spacing } from '@/constants/theme';
import { usePushPermission } from '@/hooks/notifications/usePushPermission';

/** Renders only after the member has refused the permission. */
export function PushPermissionNotice() {
  const { t } = useTranslation();
  const { status, openSettings } = usePushPermission();

  if (status !== 'denied') return null;
  return (
    <Notice
      icon="notifications-off-outline"
      title={t('notifications.permissionOffTitle')}
      message={t('notifications.permissionOffBody')}
      actionLabel={t('common.openSettings')}
      onActionPress={openSettings}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({ notice: { marginBottom: spacing.md } });
