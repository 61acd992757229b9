import { useState } from 'react';
import type { FieldProps } from './field';
import { TextField } from './text-field';

/** Reports NaN for text that is no number, which the form's schema then rejects. */
export function NumberField({ value, onChange, ...props }: FieldProps<number>) {
  const [typedText, setTypedText] = useState<string | null>(null);
  const hasNumber = Number.isFinite(value);
  return (
    <TextField
      {...props}
      inputMode="decimal"
      value={typedText ?? (hasNumber ? String(value) : '')}
      onChange={(text) => {
        setTypedText(text);
        onChange(text.trim() === '' ? NaN : Number(text.replace(',', '.')));
      }}
      onBlur={() => {
        if (hasNumber) setTypedText(null);
      }}
    />
  );
}
