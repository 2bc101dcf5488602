import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { radius, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/theme/createThemedStyles';

import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ModalLayer } from './ModalLayer';
import { Notice } from './Notice';
import { Text } from './Text';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  icon?: IconName;
  isDestructive?: boolean;
  /** While set, the dialog cannot be dismissed. */
  isLoading?: boolean;
  errorText?: string;
  children?: ReactNode;
}

export function ConfirmDialog({ isDestructive, isLoading, ...props }: ConfirmDialogProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  function dismissDialog() {
    if (!isLoading) props.onCancel();
  }

  return (
    <ModalLayer isVisible={props.isVisible} onDismiss={dismissDialog} position="center">
      <View style={styles.dialog}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <View style={styles.summary}>
            <IconTile
              icon={props.icon ?? (isDestructive ? 'alert-circle' : 'help-circle')}
              tone={isDestructive ? 'error' : 'brand'}
              size={64}
              isRound
            />
            <Text role="heading" variant="section" align="center">
              {props.title}
            </Text>
            <Text tone="secondaryText" align="center">
              {props.message}
            </Text>
          </View>
          {props.children}
          {props.errorText ? <Notice tone="error" message={props.errorText} /> : null}
          <Button
            label={props.confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isLoading}
            onPress={props.onConfirm}
          />
          <Button
            label={props.cancelLabel ?? t('common.cancel')}
            variant="outline"
            isDisabled={isLoading}
            onPress={props.onCancel}
          />
        </ScrollView>
      </View>
    </ModalLayer>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dialog: {
    width: '88%',
    maxWidth: 380,
    maxHeight: '84%',
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: 10, padding: spacing.xl, paddingTop: spacing.xxl },
  summary: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.sm },
}));
