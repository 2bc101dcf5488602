import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Spinner } from '@/components/common/Spinner';
import { Text } from '@/components/common/Text';
import { MIN_TOUCH_SIZE, spacing } from '@/constants/theme';
import { formatMobileNumber } from '@/domain/accounts/phone';
import { hasFailureReason } from '@/domain/api';
import { useCodeEntry } from '@/hooks/accounts/useCodeEntry';
import { useFailureText } from '@/hooks/common/useFailureText';
import { useAnnounceOnChange } from '@/hooks/theme/useAnnounceOnChange';

import { CodeInput } from './CodeInput';
import { StepHeading } from './StepHeading';

interface CodeFormProps {
  phone: string;
  submitCode: (code: string) => Promise<unknown>;
  onChangeNumber: () => void;
}

type CodeEntry = ReturnType<typeof useCodeEntry>;

function useCodeNotice(entry: CodeEntry) {
  const { t } = useTranslation();
  const getFailureText = useFailureText();
  if (entry.lockoutMinutes > 0) {
    const message = t('failures.locked', { retryAfterMinutes: entry.lockoutMinutes });
    return { tone: 'error', icon: 'lock-closed', message } as const;
  }
  if (entry.error) return { tone: 'error', message: getFailureText(entry.error) } as const;
  if (entry.isExpired) {
    return { tone: 'warning', icon: 'time', message: t('failures.codeExpired') } as const;
  }
  if (entry.wasResent) return { tone: 'success', message: t('accounts.code.resent') } as const;
  return undefined;
}

function ResendControl({ entry }: { entry: CodeEntry }) {
  const { t } = useTranslation();
  if (entry.lockoutMinutes > 0) return null;
  if (entry.isSubmitting) {
    return (
      <View style={styles.status}>
        <Spinner size={18} />
        <Text tone="secondaryText">{t('accounts.code.checking')}</Text>
      </View>
    );
  }
  if (entry.resendSeconds > 0 && !entry.isExpired) {
    return (
      <View style={styles.status}>
        <Text tone="secondaryText" align="center">
          {t('accounts.code.resendIn', { secondCount: entry.resendSeconds })}
        </Text>
      </View>
    );
  }
  return (
    <Button
      label={t('accounts.code.resend')}
      variant={entry.isExpired ? 'primary' : 'secondary'}
      isLoading={entry.isResending}
      onPress={entry.resendCode}
    />
  );
}

export function CodeForm({ phone, submitCode, onChangeNumber }: CodeFormProps) {
  const { t } = useTranslation();
  const entry = useCodeEntry(phone, submitCode);
  const notice = useCodeNotice(entry);
  // An error notice announces itself.
  useAnnounceOnChange(notice?.tone === 'error' ? undefined : notice?.message);

  return (
    <>
      <StepHeading
        title={t('accounts.code.title')}
        message={t('accounts.code.message', { phone: formatMobileNumber(phone) })}
      />
      <CodeInput
        // A new code remounts the input, which reopens the keyboard.
        key={entry.sentAtMs}
        code={entry.code}
        onChangeText={entry.changeCode}
        isInvalid={hasFailureReason(entry.error, 'wrongCode')}
        isDisabled={entry.lockoutMinutes > 0 || entry.isExpired}
      />
      {notice && <Notice {...notice} />}
      {entry.canRetrySubmission && (
        <Button label={t('common.retry')} onPress={entry.retrySubmission} />
      )}
      <ResendControl entry={entry} />
      <Button
        label={t('accounts.code.changeNumber')}
        variant="text"
        isCompact
        isDisabled={entry.isSubmitting}
        onPress={onChangeNumber}
      />
    </>
  );
}

const styles = StyleSheet.create({
  status: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
