import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import type { DateTimePickerProps } from './types';

// The pickers run in UTC, so no zone or daylight-saving gap can shift the chosen value.

function toDate({ mode, value }: DateTimePickerProps): Date {
  return new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`);
}

function reportDate({ mode, onChange }: DateTimePickerProps, date: Date): void {
  const isoText = date.toISOString();
  onChange(mode === 'date' ? isoText.slice(0, 10) : isoText.slice(11, 16));
}

function InlinePicker(props: DateTimePickerProps) {
  return (
    <NativeDateTimePicker
      mode={props.mode}
      display={props.mode === 'date' ? 'inline' : 'spinner'}
      timeZoneName="UTC"
      value={toDate(props)}
      accessibilityLabel={props.label}
      locale={props.locale}
      themeVariant={props.isDark ? 'dark' : 'light'}
      onValueChange={(_event, date) => reportDate(props, date)}
    />
  );
}

/** Opens once. The library's component reopens on every render, which resets the user's selection. */
function DialogPicker(props: DateTimePickerProps) {
  const { mode } = props;
  const handleConfirm = useEffectEvent((date: Date) => {
    props.onClose();
    reportDate(props, date);
  });
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      timeZoneName: 'UTC',
      value: toDate(props),
      is24Hour: props.uses24HourClock,
      onDismiss: props.onClose,
      onValueChange: (_event, date) => handleConfirm(date),
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

export const DateTimePicker = Platform.OS === 'ios' ? InlinePicker : DialogPicker;
