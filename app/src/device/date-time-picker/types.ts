export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`, by `mode`. */
  value: string;
  label: string;
  locale: string;
  uses24HourClock: boolean;
  isDark: boolean;
  onChange: (value: string) => void;
  /** A dialog picker has closed. An inline one stays until it is unmounted. */
  onClose: () => void;
}
