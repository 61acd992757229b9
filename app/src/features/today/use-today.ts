import { buildTodayAgenda, loadTodayRecords } from '@steady/domain/routines/today';
import { mapRead } from '../../data/queries/read';
import { useRecordQuery } from '../../data/queries/use-records';
import { useZones } from '../../data/subject/subject-provider';
import { useSubjectTime } from '../../data/subject/use-now';
import { useViewer } from '../../data/subject/viewer';

export function useToday() {
  const zones = useZones();
  const time = useSubjectTime();
  const { hiddenFeatures } = useViewer().preferences;
  const read = useRecordQuery(['today', time.today, zones], (reader) =>
    loadTodayRecords(reader, zones, time.today),
  );
  return mapRead(read, (records) => {
    // Doses stay when Health is hidden, because they are still due and still have reminders.
    const appointments = hiddenFeatures.includes('health') ? [] : records.appointments;
    return { ...records, agenda: buildTodayAgenda({ ...records, appointments }, time) };
  });
}
