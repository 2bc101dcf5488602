import DateTimePicker from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { Platform } from 'react-native';

import type { IsoDate } from '@/domain/common/time';

import type { DatePickerProps } from './types';

/** The picker works in the phone's time zone. Noon is the same date under any offset change. */
function toLocalNoon(date: IsoDate): Date {
  return new Date(`${date}T12:00:00`);
}

export function DatePicker({
  value,
  minimumDate,
  maximumDate,
  onChange,
  onClose,
}: DatePickerProps) {
  return (
    <DateTimePicker
      mode="date"
      display="spinner"
      value={toLocalNoon(value)}
      minimumDate={toLocalNoon(minimumDate)}
      maximumDate={toLocalNoon(maximumDate)}
      onValueChange={(_event, date) => {
        if (Platform.OS === 'android') onClose();
        onChange(format(date, 'yyyy-MM-dd'));
      }}
      onDismiss={onClose}
    />
  );
}
