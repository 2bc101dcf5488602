import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { radius } from '@/constants/theme';
import { useHasUnreadNotification } from '@/hooks/notifications/useNotifications';
import { createThemedStyles } from '@/hooks/theme/createThemedStyles';

export function NotificationBell() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const hasUnread = useHasUnreadNotification();

  return (
    <View>
      <IconButton
        icon="notifications-outline"
        variant="overlay"
        label={t(hasUnread ? 'notifications.unreadTitle' : 'notifications.title')}
        onPress={() => navigation.navigate('Notifications')}
      />
      {hasUnread && <View style={styles.dot} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dot: {
    position: 'absolute',
    top: 7,
    right: 8,
    width: 13,
    height: 13,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.progressOnPrimary,
    pointerEvents: 'none',
  },
}));
