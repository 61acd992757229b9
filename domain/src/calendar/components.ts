import ICAL from 'ical.js';
import { normalizeText } from '../fields';
import { decodeText } from '../formats/decode-text';
import type { Pausable } from '../time/pausable';
import { CalendarError, MAX_CALENDAR_BYTES } from './limits';

export interface Property {
  parameters: Record<string, string | undefined>;
  values: string[];
}

/** Lines are parsed when they are read, so a malformed line that is not needed costs nothing. */
export interface Component {
  name: string;
  linesByName: Map<string, string[]>;
  children: Component[];
}

const CARRIAGE_RETURN = 0x0d;
const LINE_FEED = 0x0a;
const FOLD_INDENTS = [0x20, 0x09];

/** Some programs fold a line in the middle of a UTF-8 character, which decoding would destroy. */
function joinSplitCharacters(bytes: Uint8Array): Uint8Array {
  const foldIndexes = new Set<number>();
  let index = bytes.indexOf(LINE_FEED);
  for (; index >= 0; index = bytes.indexOf(LINE_FEED, index + 1)) {
    const isContinuationByte = (bytes[index + 2] ?? 0) >> 6 === 0b10;
    if (!isContinuationByte || !FOLD_INDENTS.includes(bytes[index + 1] ?? 0)) continue;
    foldIndexes.add(index).add(index + 1);
    if (bytes[index - 1] === CARRIAGE_RETURN) foldIndexes.add(index - 1);
  }
  return foldIndexes.size > 0 ? bytes.filter((_, byteIndex) => !foldIndexes.has(byteIndex)) : bytes;
}

function splitContentLines(source: string | Uint8Array): string[] {
  const text = typeof source === 'string' ? source : decodeText(joinSplitCharacters(source));
  return text
    .replace(/[\r\n]+/g, '\n')
    .replace(/\n[ \t]/g, '')
    .split('\n')
    .map((line) => line.trim());
}

/** The VCALENDAR components of a file. `ICAL.parse` would reject the file for one malformed line. */
export function* parseCalendars(source: string | Uint8Array): Pausable<Component[]> {
  if (source.length > MAX_CALENDAR_BYTES) {
    throw new CalendarError('tooLarge', `Length ${source.length} exceeds ${MAX_CALENDAR_BYTES}`);
  }
  const roots: Component[] = [];
  const stack: Component[] = [];

  for (const line of splitContentLines(source)) {
    const name = /^[\w-]+(?=[:;])/.exec(line)?.[0].toUpperCase();
    const parent = stack.at(-1);
    if (name === 'BEGIN') {
      const componentName = line.slice('BEGIN:'.length).trim().toUpperCase();
      const component: Component = { name: componentName, linesByName: new Map(), children: [] };
      (parent?.children ?? roots).push(component);
      stack.push(component);
    } else if (name === 'END') {
      stack.pop();
    } else if (name && parent) {
      const lines = parent.linesByName.get(name) ?? [];
      lines.push(line);
      parent.linesByName.set(name, lines);
    }
    yield;
  }

  const calendars = roots.filter(({ name }) => name === 'VCALENDAR');
  if (calendars.length === 0) throw new CalendarError('notCalendar', 'No BEGIN:VCALENDAR line');
  if (stack.length > 0) throw new CalendarError('truncated', 'A component has no END line');
  return calendars;
}

export function listChildren({ children }: Component, name: string): Component[] {
  return children.filter((child) => child.name === name);
}

/** Decodes text only. ical.js's date decoder corrupts a date that lacks VALUE=DATE. */
const TEXT_ONLY_DESIGN = {
  ...ICAL.design.icalendar,
  value: { text: (ICAL.design.icalendar.value as { text: unknown }).text },
};
/** Outlook leaves zone names such as `(UTC+01:00) Madrid` unquoted, although they hold a colon. */
const UNQUOTED_ZONE = /;TZID=([^";:]{1,100}:[^";:]{1,100})(?=:\d{8})/i;

type JCalProperty = [
  name: string,
  parameters: Property['parameters'],
  type: string,
  ...values: string[],
];

/** Throws if one of the lines is malformed. */
export function listProperties(component: Component, name: string): Property[] {
  return (component.linesByName.get(name) ?? []).map((line) => {
    const quotedLine = line.replace(UNQUOTED_ZONE, ';TZID="$1"');
    const [, parameters, , ...values] = ICAL.parse.property(
      quotedLine,
      TEXT_ONLY_DESIGN,
    ) as JCalProperty;
    return { parameters, values: values.filter((value) => value !== '') };
  });
}

/** The first value of a property; empty if it is absent. */
export function getText(component: Component, name: string): string {
  return normalizeText(listProperties(component, name)[0]?.values[0] ?? '');
}
