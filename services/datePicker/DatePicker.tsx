import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import type { IsoDate } from '@/domain/common/time';

import type { DatePickerProps } from './types';

/** The picker works in the phone's time zone. Noon is the same date under any offset change. */
function toLocalNoon(date: IsoDate): Date {
  return new Date(`${date}T12:00:00`);
}

function getPickerOptions({ value, minimumDate, maximumDate, onChange }: DatePickerProps) {
  return {
    mode: 'date',
    display: 'spinner',
    value: toLocalNoon(value),
    minimumDate: toLocalNoon(minimumDate),
    maximumDate: toLocalNoon(maximumDate),
    onValueChange: (_event: unknown, date: Date) => onChange(format(date, 'yyyy-MM-dd')),
  } as const;
}

/** The library's component reopens the dialog on every render, which resets its wheels. */
function AndroidDateDialog(props: DatePickerProps) {
  function confirmDate(date: IsoDate) {
    props.onClose();
    props.onChange(date);
  }

  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...getPickerOptions({ ...props, onChange: confirmDate }),
      onDismiss: props.onClose,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}

export function DatePicker(props: DatePickerProps) {
  const { language } = useTranslation().i18n;
  if (Platform.OS === 'android') return <AndroidDateDialog {...props} />;
  return <DateTimePicker {...getPickerOptions(props)} locale={`${language}-MY`} />;
}
