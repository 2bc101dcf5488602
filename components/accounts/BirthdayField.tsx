import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, Pressable, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { radius, spacing } from '@/constants/theme';
import { EARLIEST_BIRTHDAY } from '@/domain/accounts/birthday';
import { getMalaysianDate, type IsoDate } from '@/domain/common/time';
import { useDateFormatter } from '@/hooks/common/useLanguage';
import { useServices } from '@/hooks/common/useRuntime';
import { createThemedStyles } from '@/hooks/theme/createThemedStyles';

const INITIAL_PICKER_DATE: IsoDate = '2000-01-01';

interface BirthdayFieldProps {
  label: string;
  hint: string;
  /** Empty when none is chosen. */
  value: IsoDate;
  onChange: (birthday: IsoDate) => void;
  isRemovable: boolean;
  isLocked?: boolean;
}

export function BirthdayField({ label, value, onChange, isLocked, ...props }: BirthdayFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { DatePicker, clock } = useServices();
  const formatDate = useDateFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const valueText = value ? formatDate(value, 'longDate') : t('accounts.birthday.placeholder');
  const pickerDate = value || INITIAL_PICKER_DATE;

  function togglePicker() {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  function closePicker(birthday: IsoDate) {
    onChange(birthday);
    setIsPickerOpen(false);
  }

  return (
    <View style={styles.field}>
      <Text variant="cardTitle" style={styles.label}>
        {label}
      </Text>
      <View style={[styles.box, isPickerOpen && styles.open, isLocked && styles.locked]}>
        <Pressable
          role="button"
          aria-label={`${label}, ${valueText}`}
          aria-expanded={isPickerOpen}
          disabled={isLocked}
          onPress={togglePicker}
          style={styles.button}
        >
          <Icon name={isLocked ? 'lock-closed-outline' : 'calendar-outline'} tone="secondaryText" />
          <Text
            variant="bodyLarge"
            tone={value && !isLocked ? 'text' : 'secondaryText'}
            style={styles.value}
          >
            {valueText}
          </Text>
        </Pressable>
        {props.isRemovable && value !== '' && (
          <IconButton
            icon="close-circle"
            variant="plain"
            label={t('accounts.birthday.remove')}
            onPress={() => closePicker('')}
          />
        )}
      </View>
      {isPickerOpen && (
        <DatePicker
          value={pickerDate}
          minimumDate={EARLIEST_BIRTHDAY}
          maximumDate={getMalaysianDate(clock.now())}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {/* Android's picker is a dialog with its own buttons. */}
      {isPickerOpen && Platform.OS !== 'android' && (
        <Button
          label={t('common.done')}
          variant="secondary"
          isCompact
          onPress={() => closePicker(pickerDate)}
        />
      )}
      <Text variant="secondary">{props.hint}</Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: 6 },
  label: { fontSize: 15 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  open: { borderColor: colors.primary },
  locked: { borderColor: colors.border, backgroundColor: colors.surfaceMuted },
  button: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 14,
  },
  value: { flex: 1 },
}));
