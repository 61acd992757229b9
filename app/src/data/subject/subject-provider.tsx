import { buildZoneTimeline, type Timeline } from '@steady/domain/schedule/timeline';
import { useMemo, type ReactNode } from 'react';
import { useDevice } from '../../device/device-context';
import { createRequiredContext } from '../../required-context';
import { getReadValue } from '../queries/read';
import { useSubjectQuery } from '../queries/use-records';
import { SubjectContext, type Subject } from './subject';

const [ZonesContext, useZones] = createRequiredContext<Timeline<string>>('ZonesContext');
export { useZones };

/** Supplies the subject and their zone history, so screens show the owner's days. */
export function SubjectProvider({ subject, children }: { subject: Subject; children: ReactNode }) {
  const { system } = useDevice();
  const read = useSubjectQuery(subject, ['zones'], (reader) => reader.list('zoneChange'));
  const changes = getReadValue(read);
  const zones = useMemo(
    () => buildZoneTimeline(changes ?? [], system.getLocaleSettings().zone),
    [changes, system],
  );

  if (read.status === 'loading') return null;
  return (
    <SubjectContext value={subject}>
      <ZonesContext value={zones}>{children}</ZonesContext>
    </SubjectContext>
  );
}
