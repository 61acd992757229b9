import {
  loadNextAppointments,
  splitAppointments,
  type Appointment,
} from '@steady/domain/health/appointments';
import { mapRead, type Read } from '../../data/queries/read';
import { useRecordQuery } from '../../data/queries/use-records';
import { useSubjectTime } from '../../data/subject/use-now';

/** The first appointment that has not ended. */
export function useNextAppointment(): Read<Appointment | null> {
  const { now, today } = useSubjectTime();
  const read = useRecordQuery(['nextAppointments', today], (reader) =>
    loadNextAppointments(reader, today),
  );
  return mapRead(
    read,
    (candidates) => splitAppointments(candidates, now, today).upcoming[0] ?? null,
  );
}
