import type { DateTimePickerProps } from './types';

export function DateTimePicker({ mode, value, label, isDark, onChange }: DateTimePickerProps) {
  return (
    <input
      autoFocus
      type={mode}
      aria-label={label}
      defaultValue={value}
      min={mode === 'date' ? '1900-01-01' : undefined}
      max={mode === 'date' ? '2999-01-01' : undefined}
      onChange={({ target }) => {
        // A half-typed value is empty or out of range.
        if (target.value && target.validity.valid) onChange(target.value);
      }}
      style={{
        minHeight: 52,
        padding: '0 16px',
        border: '1px solid',
        borderRadius: 16,
        font: '20px AtkinsonHyperlegibleNext_400Regular',
        colorScheme: isDark ? 'dark' : 'light',
      }}
    />
  );
}
