import {
  FREQUENCY_KINDS,
  type MedicationFormOutput,
  type MedicationFormValues,
} from '@steady/domain/health/medication-form';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/use-formatter';
import { ChoiceField, MultiChoiceField } from '../../../ui/fields/choice-field';
import { DateField } from '../../../ui/fields/date-field';
import { NumberField } from '../../../ui/fields/number-field';
import { ToggleField } from '../../../ui/fields/toggle-field';
import { Panel } from '../../../ui/layout';
import type { AppForm } from '../../forms/use-app-form';
import { DoseTimesField } from './dose-times-field';

interface FieldsProps {
  form: AppForm<MedicationFormValues, MedicationFormOutput>;
}

export function ScheduleFields({ form: { values, bindField } }: FieldsProps) {
  const { t } = useTranslation();
  const { orderedWeekdays, formatWeekday } = useFormatter();
  return (
    <>
      <ChoiceField
        label={t('health.medication.frequency')}
        options={FREQUENCY_KINDS.map((value) => ({ value, label: t(`health.frequency.${value}`) }))}
        {...bindField('frequencyKind')}
      />
      {values.frequencyKind === 'weekdays' && (
        <MultiChoiceField
          label={t('health.medication.days')}
          options={orderedWeekdays.map((weekday) => ({
            value: weekday,
            label: formatWeekday(weekday, 'shortWeekday'),
            spokenLabel: formatWeekday(weekday),
          }))}
          {...bindField('days')}
        />
      )}
      {values.frequencyKind === 'interval' && (
        <>
          <NumberField label={t('health.medication.interval')} {...bindField('everyDays')} />
          <DateField label={t('health.medication.firstDoseDate')} {...bindField('anchorDate')} />
        </>
      )}
      {values.frequencyKind !== 'asNeeded' && (
        <DoseTimesField {...bindField('times')} bindTime={(index) => bindField(`times.${index}`)} />
      )}
    </>
  );
}

export function DateRangeFields({ form: { values, bindField } }: FieldsProps) {
  const { t } = useTranslation();
  // An interval starts on its own first-dose date.
  const offersStartDate = values.frequencyKind !== 'interval';
  return (
    <Panel gap={4}>
      {offersStartDate && (
        <ToggleField label={t('health.medication.hasStartDate')} {...bindField('hasStartDate')} />
      )}
      {offersStartDate && values.hasStartDate && (
        <DateField label={t('health.medication.startDate')} {...bindField('startDate')} />
      )}
      <ToggleField label={t('health.medication.hasEndDate')} {...bindField('hasEndDate')} />
      {values.hasEndDate && (
        <DateField label={t('health.medication.endDate')} {...bindField('endDate')} />
      )}
    </Panel>
  );
}

export function SupplyFields({ form: { values, bindField } }: FieldsProps) {
  const { t } = useTranslation();
  return (
    <Panel>
      <ToggleField
        label={t('health.supply.track')}
        hint={t('health.supply.trackHint')}
        {...bindField('tracksSupply')}
      />
      {values.tracksSupply && (
        <>
          <NumberField
            label={t('health.supply.unitCount')}
            hint={t('health.supply.unitHint')}
            {...bindField('supply.unitCount')}
          />
          <NumberField
            label={t('health.supply.unitsPerDose')}
            {...bindField('supply.unitsPerDose')}
          />
          <NumberField
            label={t('health.supply.refillThreshold')}
            {...bindField('supply.refillThreshold')}
          />
        </>
      )}
    </Panel>
  );
}
