import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import type { DateTimePickerProps } from './types';

/** The picker runs in UTC, so no zone or daylight-saving gap can shift the chosen value. */
export function DateTimePicker(props: DateTimePickerProps) {
  const { mode, value, onChange, onClose } = props;
  const isInline = Platform.OS === 'ios';
  const inlineDisplay = mode === 'date' ? 'inline' : 'spinner';
  return (
    <NativeDateTimePicker
      mode={mode}
      display={isInline ? inlineDisplay : 'default'}
      timeZoneName="UTC"
      value={new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`)}
      accessibilityLabel={props.label}
      locale={props.locale}
      is24Hour={props.uses24HourClock}
      themeVariant={props.isDark ? 'dark' : 'light'}
      onDismiss={onClose}
      onValueChange={(_event, date) => {
        if (!isInline) onClose();
        const isoText = date.toISOString();
        onChange(mode === 'date' ? isoText.slice(0, 10) : isoText.slice(11, 16));
      }}
    />
  );
}
