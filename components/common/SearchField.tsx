import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { FONT_FAMILIES, radius, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/theme/createThemedStyles';
import { useAppTheme } from '@/hooks/theme/useAppTheme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';

const MAX_QUERY_LENGTH = 60;

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
  hasBorder?: boolean;
}

export function SearchField({ hasBorder, ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useAppTheme();

  return (
    <View style={[styles.box, hasBorder && styles.bordered]}>
      <Icon name="search" size={19} tone="secondaryText" />
      <TextInput
        {...inputProps}
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={1.5}
        placeholderTextColor={colors.secondaryText}
        selectionColor={colors.accent}
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          variant="plain"
          label={t('common.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    borderRadius: radius.input,
    backgroundColor: colors.surface,
  },
  bordered: { borderWidth: 1, borderColor: colors.inputBorder },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: spacing.sm,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 14,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
