import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  label: string;
  /** Read and written in the device's time zone. A change keeps the part that `mode` omits. */
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onChange(value: Date): void;
}

/** A control that shows a date or a time and opens the system picker. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;
