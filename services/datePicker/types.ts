import type { IsoDate } from '@/domain/common/time';

/** Mounting shows the picker: a dialog on Android, an inline wheel on iOS. */
export interface DatePickerProps {
  value: IsoDate;
  minimumDate: IsoDate;
  maximumDate: IsoDate;
  onChange(date: IsoDate): void;
  /** Android only: the dialog has closed, with or without a choice. */
  onClose(): void;
}
