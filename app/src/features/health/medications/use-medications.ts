import { loadMedications, type MedicationWithSupply } from '@steady/domain/health/medications';
import { mapRead, type Read } from '../../../data/queries/read';
import { useRecordQuery } from '../../../data/queries/use-records';

export function useMedications(): Read<MedicationWithSupply[]> {
  return useRecordQuery(['medications'], loadMedications);
}

export function useMedication(medicationId: string | undefined): Read<MedicationWithSupply | null> {
  return mapRead(
    useMedications(),
    (medications) => medications.find(({ medication }) => medication.id === medicationId) ?? null,
  );
}
