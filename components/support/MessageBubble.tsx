import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/common/Text';
import { radius, spacing } from '@/constants/theme';
import type { SupportMessage } from '@/domain/support/types';
import { useDateFormatter } from '@/hooks/common/useLanguage';
import { createThemedStyles } from '@/hooks/theme/createThemedStyles';

export function MessageBubble({ from, text, at }: Omit<SupportMessage, 'requestId'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatDate = useDateFormatter();
  const isOwn = from === 'member';
  const sender = t(`support.senders.${from}`);
  const time = formatDate(at, 'dateTime');

  return (
    <View
      accessible
      aria-label={`${sender}: ${text}, ${time}`}
      style={[styles.message, isOwn && styles.ownMessage]}
    >
      <View style={[styles.bubble, styles[from]]}>
        {!isOwn && (
          <Text variant="badge" tone="link">
            {sender}
          </Text>
        )}
        <Text selectable variant="bodyLarge" tone={isOwn ? 'onPrimary' : 'text'}>
          {text}
        </Text>
      </View>
      <Text variant="caption">{time}</Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  message: { alignItems: 'flex-start', gap: spacing.xs },
  ownMessage: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '86%',
    gap: 2,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.banner,
  },
  member: { borderBottomRightRadius: spacing.xs, backgroundColor: colors.primary },
  support: {
    borderBottomLeftRadius: spacing.xs,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
