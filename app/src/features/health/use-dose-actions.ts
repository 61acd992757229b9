import { canWriteEntity } from '@steady/domain/access/access';
import {
  buildDoseMarkEdit,
  buildDoseSnoozeEdit,
  SNOOZE_MINUTES,
  type MarkValues,
} from '@steady/domain/health/dose-edits';
import type { DoseOccurrence } from '@steady/domain/health/dose-occurrences';
import type { RecordOf } from '@steady/domain/records/record';
import { getValueAt } from '@steady/domain/schedule/timeline';
import { getLocalDate } from '@steady/domain/time/zone';
import { useTranslation } from 'react-i18next';
import { useSubject } from '../../data/subject/subject';
import { useZones } from '../../data/subject/subject-provider';
import { useDevice } from '../../device/device-context';
import { joinDetails } from '../../i18n/join-details';
import { useShowMessage } from '../../ui/messages';
import { useTapLock } from '../../ui/use-tap-lock';
import { useOwnerName } from './use-owner-name';

type MarkTarget = Pick<
  DoseOccurrence,
  'id' | 'medicationId' | 'medication' | 'slotId' | 'date' | 'mark'
>;

/** Every write to a dose, each with its message and Undo. */
export function useDoseActions() {
  const { t } = useTranslation();
  const { access, viewAs, writeEdits } = useSubject();
  // The message stays on screen when a caregiver opens another person.
  const ownerName = useOwnerName();
  const { clock, system } = useDevice();
  const zones = useZones();
  const showMessage = useShowMessage();
  const { tapLockStyle, lockTaps } = useTapLock();

  async function setMark(dose: MarkTarget, mark: MarkValues | null): Promise<void> {
    await writeEdits([buildDoseMarkEdit(dose, mark)], { seenUntil: dose.mark?.updatedAt ?? 0 });
    lockTaps();
    showMessage({
      text: joinDetails(
        ownerName,
        t(`health.dose.saved.${mark?.status ?? 'cleared'}`, { name: dose.medication.name }),
      ),
      onUndo: () => writeEdits([buildDoseMarkEdit(dose.mark ?? dose, dose.mark)]),
    });
  }

  return {
    canMark: !viewAs && canWriteEntity(access, 'doseRecord'),
    canSnooze: canWriteEntity(access, 'doseSnooze'),
    tapLockStyle,
    setMark,
    markNow: (dose: DoseOccurrence, status: MarkValues['status']) =>
      setMark(dose, { status, at: clock.now() }),
    recordAsNeededDose: (medication: RecordOf<'medication'>, at = clock.now()) => {
      const date = getLocalDate(at, getValueAt(zones, at));
      const key = { id: system.createId(), medicationId: medication.id, slotId: null, date };
      return setMark({ ...key, medication, mark: null }, { status: 'taken', at });
    },
    snoozeDose: async (dose: DoseOccurrence): Promise<void> => {
      await writeEdits([buildDoseSnoozeEdit(dose, clock.now())]);
      showMessage({ text: t('health.dose.saved.snoozed', { count: SNOOZE_MINUTES }) });
    },
  };
}
