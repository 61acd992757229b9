import { findIana, WINDOWS_TO_IANA_MAP } from 'windows-iana';
import { foldText } from '../fold-text';
import { DAY_MS, MINUTE_MS } from '../time/clock';
import { isTimeZone, resolveWallTime } from '../time/zone';
import { getText, listChildren, type Component } from './components';
import { listDateValues, toWallDate } from './date-values';
import { expandRule, type ResolveInstant } from './recurrence';

/** Null for a TZID that neither the file nor the zone database defines. */
export type FindZone = (tzid: string) => ResolveInstant | null;

const OFFSET_INTERVAL_MS = 14 * DAY_MS;
const PRIMARY_TERRITORY = '001';
const MIDWINTER_AND_MIDSUMMER = [Date.UTC(2025, 0, 1), Date.UTC(2025, 6, 1)];

/** Resolving is slow, so it is skipped where the offset is the same at both ends of this interval. */
export function createIanaResolver(zone: string): ResolveInstant {
  const resolveExactly: ResolveInstant = (wallMs) =>
    resolveWallTime(toWallDate(wallMs), new Date(wallMs).toISOString().slice(11, 19), zone);
  const offsets = new Map<number, number>();

  function getOffsetMs(wallMs: number): number {
    const offsetMs = offsets.get(wallMs) ?? wallMs - resolveExactly(wallMs);
    offsets.set(wallMs, offsetMs);
    return offsetMs;
  }

  return (wallMs) => {
    const intervalStart = Math.floor(wallMs / OFFSET_INTERVAL_MS) * OFFSET_INTERVAL_MS;
    const offsetMs = getOffsetMs(intervalStart);
    const isConstant = offsetMs === getOffsetMs(intervalStart + OFFSET_INTERVAL_MS);
    return isConstant ? wallMs - offsetMs : resolveExactly(wallMs);
  };
}

/** Reads `+0100` or `-05:00` anywhere in `text`. NaN if there is none. */
function parseOffsetMs(text: string): number {
  const [, sign, hours, minutes] = /([+-])(\d\d)[:.]?(\d\d)/.exec(text) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes)) * MINUTE_MS;
}

/** A Windows zone name, or an IANA name with any prefix, such as `/mozilla.org/1/Europe/Madrid`. */
function findZoneByName(tzid: string): string | undefined {
  const segments = tzid.split('/');
  const ianaNames = [3, 2].map((count) => segments.slice(-count).join('/'));
  const candidates = segments.length > 1 ? ianaNames : findIana(tzid, PRIMARY_TERRITORY);
  return candidates.find(isTimeZone);
}

function getStandardOffsetMs(zone: string): number {
  const resolveInstant = createIanaResolver(zone);
  return Math.min(...MIDWINTER_AND_MIDSUMMER.map((wallMs) => wallMs - resolveInstant(wallMs)));
}

/** For Outlook's labels: `(UTC-05:00) Eastern Time (US & Canada)` or `(GMT+01:00) Madrid, París`. */
function findZoneByLabel(label: string): string | undefined {
  const places = label.split(/[(),]/).map(foldText);
  const cityZones = WINDOWS_TO_IANA_MAP.flatMap(({ iana }): readonly string[] => iana).filter(
    (zone) => places.includes(foldText(zone.slice(zone.lastIndexOf('/') + 1).replaceAll('_', ' '))),
  );
  const region = /\b(\w+) (?:Daylight )?Time/.exec(label)?.[1];
  const regionZones = region ? findIana(`${region} Standard Time`, PRIMARY_TERRITORY) : [];
  const offsetMs = parseOffsetMs(label);
  return [...cityZones, ...regionZones]
    .filter(isTimeZone)
    .find((zone) => Number.isNaN(offsetMs) || getStandardOffsetMs(zone) === offsetMs);
}

function listTransitions(observance: Component, toWallMs: number) {
  const offsetBeforeMs = parseOffsetMs(getText(observance, 'TZOFFSETFROM'));
  const offsetMs = parseOffsetMs(getText(observance, 'TZOFFSETTO'));
  const [start] = listDateValues(observance, 'DTSTART');
  if (!start || Number.isNaN(offsetBeforeMs + offsetMs)) return [];

  const rule = getText(observance, 'RRULE');
  const range = { fromWallMs: 0, toWallMs };
  const onsets = [
    ...[start, ...listDateValues(observance, 'RDATE')].map(({ wallMs }) => wallMs),
    ...(rule ? expandRule(rule, start.wallMs, range, (wallMs) => wallMs - offsetBeforeMs) : []),
  ];
  // A time inside a daylight-saving gap keeps the earlier offset, which moves it forward.
  const gapMs = Math.max(0, offsetMs - offsetBeforeMs);
  return onsets.map((wallMs) => ({ fromWallMs: wallMs + gapMs, offsetBeforeMs, offsetMs }));
}

function createDefinitionResolver(definition: Component, toWallMs: number): ResolveInstant | null {
  const newestFirst = definition.children
    .flatMap((observance) => listTransitions(observance, toWallMs))
    .sort((a, b) => b.fromWallMs - a.fromWallMs);
  const oldest = newestFirst.at(-1);
  if (!oldest) return null;
  return (wallMs) => {
    const transition = newestFirst.find(({ fromWallMs }) => fromWallMs <= wallMs);
    return wallMs - (transition?.offsetMs ?? oldest.offsetBeforeMs);
  };
}

/** The zone database comes before a VTIMEZONE, which often holds only one year's rules. */
export function createZoneFinder(calendar: Component, toWallMs: number): FindZone {
  const resolvers = new Map<string, ResolveInstant | null>([['UTC', (wallMs) => wallMs]]);

  function createResolver(tzid: string): ResolveInstant | null {
    const namedZone = findZoneByName(tzid);
    if (namedZone) return createIanaResolver(namedZone);

    const definition = listChildren(calendar, 'VTIMEZONE').find(
      (zone) => getText(zone, 'TZID') === tzid,
    );
    const definedResolver = definition && createDefinitionResolver(definition, toWallMs);
    if (definedResolver) return definedResolver;

    const labeledZone = isTimeZone(tzid) ? tzid : findZoneByLabel(tzid);
    return labeledZone ? createIanaResolver(labeledZone) : null;
  }

  return (tzid) => {
    if (!resolvers.has(tzid)) resolvers.set(tzid, createResolver(tzid));
    return resolvers.get(tzid) ?? null;
  };
}
