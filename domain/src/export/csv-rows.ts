import * as z from 'zod';
import type { ZoneChange } from '../entities/person';
import { getEntity, isEntityName } from '../entities/registry';
import { instantSchema } from '../fields';
import { groupBy } from '../group-by';
import { buildZoneTimeline, getValueAt } from '../schedule/timeline';
import { mapPausably, type Pausable } from '../time/pausable';
import { getLocalDate, getWallTime } from '../time/zone';
import type { ExportedPerson } from './export-document';
import type { CsvRow } from './write-csv';

type Records = ExportedPerson['records'];

interface NamedData {
  name?: string;
  title?: string;
}

function listInstantFields(entity: string): string[] {
  const schema = isEntityName(entity) && getEntity(entity).schema;
  if (!(schema instanceof z.ZodObject)) return [];
  return Object.entries<z.ZodType>(schema.shape)
    .filter(
      ([, field]) => (field instanceof z.ZodNullable ? field.unwrap() : field) === instantSchema,
    )
    .map(([name]) => name);
}

/** The name of each record that has one. A deleted record's name comes from its revisions. */
function indexNames(records: Records): Map<unknown, string> {
  const names = new Map<unknown, string>();
  for (const { id, data } of records) {
    const { recordId, before, name, title } = data as NamedData & {
      recordId?: string;
      before?: NamedData | null;
    };
    const currentName = name ?? title;
    const formerName = before?.name ?? before?.title;
    if (currentName) names.set(id, currentName);
    if (formerName && !names.has(recordId)) names.set(recordId, formerName);
  }
  return names;
}

/** Rows for people to read, by entity: local times in place of instants, and names beside ids. */
export function* buildCsvRows(records: Records): Pausable<Map<string, CsvRow[]>> {
  const recordsByEntity = groupBy(records, ({ entity }) => entity);
  const zoneChanges = recordsByEntity.get('zoneChange')?.map(({ data }) => data as ZoneChange);
  const zones = buildZoneTimeline(zoneChanges ?? [], 'UTC');
  const names = indexNames(records);

  function buildRow({ id, data }: Records[number], instantFields: string[]): CsvRow {
    const row: CsvRow = {};
    for (const [field, value] of Object.entries(data as CsvRow)) {
      if (field.endsWith('Id') && names.has(value))
        row[field.replace(/Id$/, 'Name')] = names.get(value);
      row[field] = value;
      if (typeof value === 'number' && instantFields.includes(field)) {
        const zone = getValueAt(zones, value);
        row[field] = `${getLocalDate(value, zone)} ${getWallTime(value, zone)}`;
      }
    }
    return { ...row, id };
  }

  const rowsByEntity = new Map<string, CsvRow[]>();
  for (const [entity, entityRecords] of recordsByEntity) {
    const instantFields = listInstantFields(entity);
    rowsByEntity.set(
      entity,
      yield* mapPausably(entityRecords, (record) => buildRow(record, instantFields)),
    );
  }
  return rowsByEntity;
}
