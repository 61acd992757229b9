import type { Revision } from '../entities/define-entity';
import type { ZoneChange } from '../entities/person';
import { groupBy } from '../group-by';
import type { RecordRange } from '../records/range';
import { addDays, type Period } from '../time/local-date';

export interface Version<Value> {
  from: number;
  value: Value;
  /** Set on a zone version: the owner was traveling for up to this long before `from`. */
  transitMs?: number;
}

/** A value over time, in order of `from`. The first version starts at `-Infinity`. */
export type Timeline<Value> = [Version<Value>, ...Version<Value>[]];

export function getValueAt<Value>(timeline: Timeline<Value>, instant: number): Value {
  let [current] = timeline;
  for (const version of timeline) {
    if (version.from > instant) break;
    current = version;
  }
  return current.value;
}

export function getLatestValue<Value>(timeline: Timeline<Value>): Value {
  return getValueAt(timeline, Infinity);
}

/** A timeline that has a version wherever one of `sources` has. */
export function combineTimelines<Value>(
  sources: Timeline<unknown>[],
  computeValueAt: (instant: number) => Value,
): Timeline<Value> {
  const changes = new Set(sources.flatMap((source) => source.slice(1).map(({ from }) => from)));
  const buildVersion = (from: number) => ({ from, value: computeValueAt(from) });
  return [buildVersion(-Infinity), ...[...changes].sort((a, b) => a - b).map(buildVersion)];
}

/** The revisions that can affect `period`. One day of margin covers every UTC offset. */
export function getRevisionRange(period: Period): RecordRange {
  return { from: addDays(period.firstDate, -1) };
}

/**
 * The timeline of each record by id; a null value means that it did not exist. `revisions` needs
 * to reach back only as far as the period of interest, because each one holds its prior state.
 */
export function buildRecordTimelines<Data>(
  currentRecords: (Data & { id: string })[],
  revisions: Revision<Data>[],
): Map<string, Timeline<Data | null>> {
  const timelines = new Map<string, Timeline<Data | null>>(
    currentRecords.map((record) => [record.id, [{ from: -Infinity, value: record }]]),
  );
  const sortedRevisions = [...revisions].sort((a, b) => a.at - b.at);
  for (const [id, history] of groupBy(sortedRevisions, ({ recordId }) => recordId)) {
    const current = timelines.get(id)?.[0].value ?? null;
    timelines.set(id, [
      { from: -Infinity, value: history[0]?.before ?? null },
      ...history.map(({ at, after }, index) => ({
        from: at,
        // The record, not its last revision, is the winner of a tie between two devices.
        value: index === history.length - 1 ? current : after,
      })),
    ]);
  }
  return timelines;
}

/** The earliest known zone also covers the time before it was recorded. */
export function buildZoneTimeline(changes: ZoneChange[], defaultZone: string): Timeline<string> {
  const [first, ...rest] = [...changes].sort((a, b) => a.from - b.from);
  return [
    { from: -Infinity, value: first?.zone ?? defaultZone },
    ...rest.map(({ from, zone, transitMs }) => ({ from, value: zone, transitMs })),
  ];
}
