import { buildZoneTimeline, type Timeline } from '@steady/domain/schedule/timeline';
import { createRecordReader } from '../records/find-records';
import type { Queries } from '../store/store';

export async function loadZones(queries: Queries, personId: string): Promise<Timeline<string>> {
  return buildZoneTimeline(await createRecordReader(queries, personId).list('zoneChange'), 'UTC');
}
