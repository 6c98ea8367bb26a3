import type { ComponentType } from "react";

/** Dates are calendar dates in `YYYY-MM-DD` form. */
export type DatePickerProps = {
  label: string;
  value: string | null;
  minimumDate?: string;
  maximumDate?: string;
  locale: string;
  onChange: (value: string) => void;
  /** Called by a picker that is a dialog, after a choice or a cancellation. */
  onClose: () => void;
};

export type DatePicker = ComponentType<DatePickerProps>;
