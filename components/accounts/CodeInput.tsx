import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { radius, spacing } from '@/constants/theme';
import { SIGN_IN_CODE_LENGTH } from '@/domain/accounts/signInCode';
import { createThemedStyles } from '@/hooks/theme/createThemedStyles';

interface CodeInputProps {
  code: string;
  onChangeText: (input: string) => void;
  isInvalid: boolean;
  isDisabled: boolean;
}

/** Six cells under one invisible input, which receives typing, pasting and SMS autofill. */
export function CodeInput({ code, onChangeText, isInvalid, isDisabled }: CodeInputProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => {
          const isActive = isFocused && !isDisabled && index === code.length;
          return (
            <View
              key={index}
              style={[
                styles.cell,
                isActive && styles.active,
                isInvalid && styles.invalid,
                isDisabled && styles.disabled,
              ]}
            >
              {isActive ? (
                <View style={styles.caret} />
              ) : (
                <Text variant="title" tone={isDisabled ? 'secondaryText' : 'text'}>
                  {code[index]}
                </Text>
              )}
            </View>
          );
        })}
      </View>
      <TextInput
        aria-label={t('accounts.code.label')}
        value={code}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        selection={{ start: code.length, end: code.length }}
        readOnly={isDisabled}
        keyboardType="number-pad"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  active: { borderColor: colors.primary, boxShadow: `0 0 0 3px ${colors.tint}` },
  invalid: { borderColor: colors.error, backgroundColor: colors.errorTint },
  disabled: { borderColor: colors.border, backgroundColor: colors.surfaceMuted },
  caret: { width: 2, height: 24, borderRadius: 1, backgroundColor: colors.accent },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: 'transparent' },
}));
