import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '@/components/common/IconTile';
import { Text } from '@/components/common/Text';
import { radius, spacing } from '@/constants/theme';
import type { SupportMessage } from '@/domain/support/types';
import { useTimestampText } from '@/hooks/common/useTimestampText';
import { createThemedStyles } from '@/hooks/theme/createThemedStyles';

const AVATAR_SIZE = 32;

export function MessageBubble({ from, text, at }: Omit<SupportMessage, 'requestId'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOwn = from === 'member';
  const sender = t(`support.senders.${from}`);
  const time = useTimestampText(at);

  return (
    <View
      accessible
      aria-label={`${sender}: ${text}, ${time}`}
      style={[styles.message, isOwn && styles.ownMessage]}
    >
      <View style={styles.row}>
        {!isOwn && <IconTile icon="leaf" size={AVATAR_SIZE} isRound />}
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
      </View>
      <Text variant="caption" style={!isOwn && styles.supportTime}>
        {time}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  message: { alignItems: 'flex-start', gap: spacing.xs },
  ownMessage: { alignItems: 'flex-end' },
  row: { maxWidth: '88%', flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  supportTime: { marginLeft: AVATAR_SIZE + spacing.sm },
  bubble: {
    flexShrink: 1,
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
