import type { RecordReader } from '@steady/domain/records/reader';
import { buildZoneTimeline, type Timeline } from '@steady/domain/schedule/timeline';
import { createRecordReader } from '../records/find-records';
import type { Queries } from '../store/store';

export async function readZones(reader: RecordReader): Promise<Timeline<string>> {
  return buildZoneTimeline(await reader.list('zoneChange'), 'UTC');
}

export function loadZones(queries: Queries, personId: string): Promise<Timeline<string>> {
  return readZones(createRecordReader(queries, personId));
}
