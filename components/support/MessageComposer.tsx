import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { DiscardDialog } from '@/components/common/DiscardDialog';
import { IconButton } from '@/components/common/IconButton';
import { Notice } from '@/components/common/Notice';
import { Spinner } from '@/components/common/Spinner';
import { Text } from '@/components/common/Text';
import { FONT_FAMILIES, MIN_TOUCH_SIZE, radius, spacing } from '@/constants/theme';
import { hasFailureReason } from '@/domain/api';
import { MAX_MESSAGE_LENGTH } from '@/domain/support/api';
import { useFailureText } from '@/hooks/common/useFailureText';
import { useIsOffline } from '@/hooks/common/useIsOffline';
import { useMessageComposer } from '@/hooks/support/useMessageComposer';
import { createThemedStyles } from '@/hooks/theme/createThemedStyles';
import { useAppTheme } from '@/hooks/theme/useAppTheme';

export function MessageComposer({ ticketId }: { ticketId: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const getFailureText = useFailureText();
  const isOffline = useIsOffline();
  const { text, setText, hasDraft, sendMessage, isSending, error } = useMessageComposer(ticketId);

  return (
    <>
      {error && !isOffline && (
        <Notice
          tone="error"
          message={getFailureText(error)}
          actionLabel={hasFailureReason(error, 'threadFull') ? t('support.askTitle') : undefined}
          onActionPress={() => navigation.navigate('NewSupportTicket', { text })}
        />
      )}
      {isOffline && (
        <Text variant="secondary" align="center">
          {t('support.offlineReason')}
        </Text>
      )}
      <View style={styles.row}>
        <TextInput
          multiline
          aria-label={t('support.message')}
          placeholder={t('support.composerPlaceholder')}
          placeholderTextColor={colors.secondaryText}
          selectionColor={colors.accent}
          maxFontSizeMultiplier={2}
          maxLength={MAX_MESSAGE_LENGTH}
          value={text}
          onChangeText={setText}
          style={styles.input}
        />
        <View style={styles.action}>
          {isSending ? (
            <Spinner />
          ) : (
            <IconButton
              icon="arrow-up"
              variant="primary"
              isRound
              label={t('support.send')}
              isDisabled={!hasDraft || isOffline}
              onPress={sendMessage}
            />
          )}
        </View>
      </View>
      <DiscardDialog subject="message" hasChanges={hasDraft} />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: 132,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: radius.banner,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.background,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
    color: colors.text,
    outlineColor: colors.primary,
  },
  action: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
