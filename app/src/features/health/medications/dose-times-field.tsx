import { MAX_DOSES_PER_DAY } from '@steady/domain/entities/health';
import Plus from '@lucide/icons/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/button';
import type { FieldProps } from '../../../ui/fields/field';
import { TimeField } from '../../../ui/fields/time-field';
import { Column } from '../../../ui/layout';

interface DoseTimesFieldProps extends Pick<FieldProps<string[]>, 'value' | 'onChange'> {
  bindTime: (index: number) => Omit<FieldProps<string>, 'label'>;
}

export function DoseTimesField({ value: times, onChange, bindTime }: DoseTimesFieldProps) {
  const { t } = useTranslation();
  return (
    <Column gap={8}>
      {times.map((_, index) => {
        const label = t('health.medication.numberedTime', { number: index + 1 });
        return (
          // The length is in the key so that half-typed text never moves to another row.
          <Column key={`${times.length}.${index}`} gap={0}>
            <TimeField label={label} {...bindTime(index)} />
            {times.length > 1 && (
              <Button
                size="small"
                variant="plain"
                label={t('common.remove')}
                spokenLabel={`${t('common.remove')}: ${label}`}
                onPress={() => onChange(times.filter((_time, timeIndex) => timeIndex !== index))}
                style={{ alignSelf: 'flex-end' }}
              />
            )}
          </Column>
        );
      })}
      {times.length < MAX_DOSES_PER_DAY && (
        <Button
          size="small"
          icon={Plus}
          label={t('health.medication.addTime')}
          onPress={() => onChange([...times, ''])}
          style={{ alignSelf: 'flex-start' }}
        />
      )}
    </Column>
  );
}
