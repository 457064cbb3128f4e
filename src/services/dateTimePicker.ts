import type { LocalDate } from '../domain/calendar';

/** The picker is open while it is mounted. */
export interface DateTimePickerProps {
  title: string;
  mode: 'date' | 'time';
  /** A LocalDate in "date" mode and a LocalTime in "time" mode. */
  value: string;
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
  onConfirm(value: string): void;
  onCancel(): void;
}
