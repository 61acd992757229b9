import type { DateTimePickerProps } from '../../device/date-time-picker/types';
import { useDevice } from '../../device/device-context';
import { useFormatter } from '../../i18n/use-formatter';
import { useTheme } from '../theme/theme';

/** The platform's date or time picker, in the app's language and theme. */
export function Picker(props: Omit<DateTimePickerProps, 'locale' | 'uses24HourClock' | 'isDark'>) {
  const { DateTimePicker } = useDevice();
  const { locale, uses24HourClock } = useFormatter();
  return (
    <DateTimePicker
      {...props}
      locale={locale}
      uses24HourClock={uses24HourClock}
      isDark={useTheme().isDark}
    />
  );
}
