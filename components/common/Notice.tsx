import { useEffect } from 'react';
import {
  AccessibilityInfo,
  Platform,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { radius, spacing } from '@/constants/theme';
import { useAppTheme } from '@/hooks/theme/useAppTheme';

import { Icon, type IconName } from './Icon';
import { STATUS_TONES } from './statusTones';
import { Text } from './Text';
import { TextLink } from './TextLink';

const NOTICE_TONES = {
  info: { ...STATUS_TONES.brand, icon: 'information-circle', isAlert: false },
  success: { ...STATUS_TONES.success, icon: 'checkmark-circle', isAlert: false },
  warning: { ...STATUS_TONES.warning, icon: 'warning', isAlert: true },
  error: { ...STATUS_TONES.error, icon: 'alert-circle', isAlert: true },
} as const;

interface NoticeProps {
  tone?: keyof typeof NOTICE_TONES;
  title?: string;
  message?: string;
  icon?: IconName;
  actionLabel?: string;
  onActionPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Notice({ tone = 'info', title, message, ...props }: NoticeProps) {
  const { colors } = useAppTheme();
  const { fill, content, icon, isAlert } = NOTICE_TONES[tone];
  // Orange sentences read as an error.
  const textTone = tone === 'info' ? 'text' : content;
  const errorText = tone === 'error' ? (message ?? title) : undefined;

  // iOS has no live regions, so VoiceOver would not report why an action failed.
  useEffect(() => {
    if (errorText && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(errorText);
  }, [errorText]);

  return (
    <View style={[styles.notice, { backgroundColor: colors[fill] }, props.style]}>
      <Icon name={props.icon ?? icon} tone={content} />
      <View style={styles.body}>
        <View accessible role={isAlert ? 'alert' : undefined} aria-live="polite">
          {title ? (
            <Text variant="label" weight="bold" tone={textTone}>
              {title}
            </Text>
          ) : null}
          {message ? (
            <Text variant="secondary" tone={textTone}>
              {message}
            </Text>
          ) : null}
        </View>
        {props.actionLabel && props.onActionPress ? (
          <TextLink label={props.actionLabel} tone={content} onPress={props.onActionPress} />
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radius.input,
  },
  body: { flex: 1, gap: 6 },
});
