import type { ComponentType } from 'react';

export interface DatePickerProps {
  visible: boolean;
  title: string;
  /** A `YYYY-MM-DD` date. Null starts at today. */
  value: string | null;
  /** Receives a `YYYY-MM-DD` date, after `onClose`. */
  onSelect: (date: string) => void;
  onClose: () => void;
}

export interface DateServices {
  /** A modal. Keep it mounted and toggle `visible`. */
  DatePicker: ComponentType<DatePickerProps>;
}
