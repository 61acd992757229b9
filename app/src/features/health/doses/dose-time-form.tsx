import { localDateSchema, wallTimeSchema } from '@steady/domain/fields';
import { getLocalDate, getWallTime, resolveWallTime } from '@steady/domain/time/zone';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useDevice } from '../../../device/device-context';
import { Button } from '../../../ui/button';
import { DateField } from '../../../ui/fields/date-field';
import { TimeField } from '../../../ui/fields/time-field';
import { useAppForm } from '../../forms/use-app-form';

interface DoseTimeFormProps {
  initialInstant: number;
  zone: string;
  onSave: (takenAt: number) => Promise<void>;
}

/** Asks when a dose was taken. */
export function DoseTimeForm({ initialInstant, zone, onSave }: DoseTimeFormProps) {
  const { t } = useTranslation();
  const { clock } = useDevice();
  const { bindField, submitForm } = useAppForm({
    schema: z
      .object({ date: localDateSchema, time: wallTimeSchema })
      .transform(({ date, time }) => ({ takenAt: resolveWallTime(date, time, zone) }))
      .refine(({ takenAt }) => takenAt <= clock.now(), {
        path: ['time'],
        params: { messageKey: 'health.dose.futureTime' },
      }),
    initialValues: {
      date: getLocalDate(initialInstant, zone),
      time: getWallTime(initialInstant, zone),
    },
  });

  return (
    <>
      <DateField label={t('health.date')} {...bindField('date')} />
      <TimeField label={t('health.time')} {...bindField('time')} />
      <Button
        variant="primary"
        label={t('health.dose.saveTime')}
        onPress={() => submitForm(({ takenAt }) => onSave(takenAt))}
      />
    </>
  );
}
