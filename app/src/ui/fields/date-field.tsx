import Calendar from '@lucide/icons/icons/calendar';
import { useState } from 'react';
import { useFormatter } from '../../i18n/use-formatter';
import { Icon } from '../icon';
import { Text } from '../text';
import { useTheme } from '../theme/theme';
import { Touchable } from '../touchable';
import { FieldFrame, useInputBoxStyle, type FieldProps } from './field';
import { Picker } from './picker';

/** Picked and never typed, so day and month cannot be confused. The value is `YYYY-MM-DD`. */
export function DateField({ value, onChange, ...frame }: FieldProps<string>) {
  const { isLargeText } = useTheme();
  const [isPicking, setIsPicking] = useState(false);
  const dateText = useFormatter().formatDate(value, 'full');
  return (
    <FieldFrame {...frame}>
      <Touchable
        label={`${frame.label}: ${dateText}`}
        aria-expanded={isPicking}
        onPress={() => setIsPicking(!isPicking)}
        style={[
          useInputBoxStyle(frame.error),
          { flexDirection: 'row', alignItems: 'center', gap: 12 },
        ]}
      >
        {!isLargeText && <Icon glyph={Calendar} />}
        <Text>{dateText}</Text>
      </Touchable>
      {isPicking && (
        <Picker
          mode="date"
          label={frame.label}
          value={value}
          onChange={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </FieldFrame>
  );
}
