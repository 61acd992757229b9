import { foldText } from '@steady/domain/fold-text';
import {
  buildMedication,
  medicationFormSchema,
  toMedicationFormValues,
  type MedicationFormOutput,
} from '@steady/domain/health/medication-form';
import type { Medication } from '@steady/domain/health/medication-schedule';
import type { MedicationWithSupply } from '@steady/domain/health/medications';
import { findShortGap, type ShortGap } from '@steady/domain/health/schedule-change';
import { buildSupplyEdits } from '@steady/domain/health/supply';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getReadValue } from '../../../data/queries/read';
import { useSubject } from '../../../data/subject/subject';
import { useZones } from '../../../data/subject/subject-provider';
import { useSubjectDay } from '../../../data/subject/use-now';
import { useDevice } from '../../../device/device-context';
import { Button } from '../../../ui/button';
import { TextField } from '../../../ui/fields/text-field';
import { navigateBack } from '../../../ui/navigation';
import { Screen } from '../../../ui/screen';
import { DraftNotice } from '../../forms/draft-notice';
import { useDraftForm } from '../../forms/use-draft-form';
import { PictureField } from '../../pictures/picture-field';
import { RecordGate } from '../record-gate';
import { DateRangeFields, ScheduleFields, SupplyFields } from './medication-fields';
import { ShortGapSheet } from './short-gap-sheet';
import { useMedication, useMedications } from './use-medications';

function useIsDuplicateName(medicationId: string, name: string): boolean {
  return (getReadValue(useMedications()) ?? []).some(
    ({ medication }) =>
      medication.id !== medicationId && foldText(medication.name) === foldText(name),
  );
}

function MedicationEditor({ stored }: { stored: MedicationWithSupply | null }) {
  const { t } = useTranslation();
  const { reader, writeEdits } = useSubject();
  const { clock, system } = useDevice();
  const { today } = useSubjectDay();
  const zones = useZones();
  const [id] = useState(() => stored?.medication.id ?? system.createId());
  // A dose marked while the form is open must not make the untouched count look edited.
  const [initialSupply] = useState(stored?.supply ?? null);
  const [shortGap, setShortGap] = useState<ShortGap | null>(null);
  const form = useDraftForm(`medication.${stored ? id : 'new'}`, {
    schema: medicationFormSchema,
    initialValues: toMedicationFormValues(stored, today),
  });
  const isDuplicateName = useIsDuplicateName(id, form.values.name);

  const toMedication = (output: MedicationFormOutput) =>
    buildMedication(id, output, stored?.medication ?? null);

  const saveMedication = (overrides?: Partial<Medication>) =>
    form.submitForm(async (output) => {
      await writeEdits([
        { entity: 'medication', id, data: { ...toMedication(output), ...overrides } },
        ...buildSupplyEdits(id, output.supply, initialSupply, clock.now()),
      ]);
      setShortGap(null);
      navigateBack();
    });

  async function checkAndSave(): Promise<void> {
    const { data: output } = medicationFormSchema.safeParse(form.values);
    const change = output && {
      medicationId: id,
      medication: toMedication(output),
      now: clock.now(),
      today,
    };
    const gap = change && (await findShortGap(reader, zones, change));
    if (gap) setShortGap(gap);
    else await saveMedication();
  }

  return (
    <Screen
      title={t(stored ? 'health.medication.edit' : 'health.medication.add')}
      subtitle={stored ? t('health.medication.editHint') : undefined}
      footer={
        <Button variant="primary" label={t('health.medication.save')} onPress={checkAndSave} />
      }
    >
      <DraftNotice form={form} />
      <TextField
        label={t('health.medication.name')}
        hint={isDuplicateName ? t('health.medication.duplicateName') : undefined}
        // Autocorrect can turn one drug name into another word.
        autoCorrect={false}
        {...form.bindField('name')}
      />
      <TextField
        label={t('health.medication.dose')}
        hint={t('health.medication.doseHint')}
        autoCorrect={false}
        {...form.bindField('dose')}
      />
      <ScheduleFields form={form} />
      <DateRangeFields form={form} />
      <SupplyFields form={form} />
      <TextField
        multiline
        label={t('health.medication.instructions')}
        {...form.bindField('instructions')}
      />
      <PictureField label={t('health.medication.picture')} {...form.bindField('picture')} />
      {shortGap && (
        <ShortGapSheet
          gap={shortGap}
          onOmitDose={() => saveMedication({ omittedDoseId: shortGap.nextDose.id })}
          onKeepDose={() => saveMedication()}
          onClose={() => setShortGap(null)}
        />
      )}
    </Screen>
  );
}

export function MedicationEditorScreen() {
  const { t } = useTranslation();
  const { medicationId } = useLocalSearchParams<{ medicationId?: string }>();
  const read = useMedication(medicationId);
  if (!medicationId) return <MedicationEditor stored={null} />;
  return (
    <RecordGate title={t('health.medication.edit')} read={read}>
      {(stored) => <MedicationEditor stored={stored} />}
    </RecordGate>
  );
}
