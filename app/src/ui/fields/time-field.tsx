import { parseWallTime } from '@steady/domain/time/wall-time';
import Clock from '@lucide/icons/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/use-formatter';
import { Button } from '../button';
import { Row } from '../layout';
import { useTheme } from '../theme/theme';
import { FieldFrame, type FieldProps } from './field';
import { Picker } from './picker';
import { TextBox } from './text-field';

/** Typed or picked. Reports `HH:mm`, or the raw text if it is unclear, for the schema to reject. */
export function TimeField({ value, onChange, ...frame }: FieldProps<string>) {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { textScale } = useTheme();
  const [typedText, setTypedText] = useState<string | null>(null);
  const [isPicking, setIsPicking] = useState(false);
  const time = parseWallTime(value);

  return (
    <FieldFrame {...frame}>
      <Row wrap>
        <TextBox
          {...frame}
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
          value={typedText ?? (time ? formatTime(time) : value)}
          onChange={(text) => {
            setTypedText(text);
            onChange(parseWallTime(text) ?? text);
          }}
          onBlur={() => setTypedText(null)}
          style={{ flexGrow: 1, flexShrink: 1, width: 120 * textScale }}
        />
        <Button
          icon={Clock}
          label={t('common.pick')}
          spokenLabel={t('common.pickNamed', { name: frame.label })}
          aria-expanded={isPicking}
          onPress={() => setIsPicking(!isPicking)}
        />
      </Row>
      {isPicking && (
        <Picker
          mode="time"
          label={frame.label}
          value={time ?? '08:00'}
          onChange={(pickedTime) => {
            setTypedText(null);
            onChange(pickedTime);
          }}
          onClose={() => setIsPicking(false)}
        />
      )}
    </FieldFrame>
  );
}
