import ICAL from 'ical.js';
import type { Appointment } from '../health/appointments';
import { DAY_MS, MINUTE_MS } from '../time/clock';
import { addDays } from '../time/local-date';
import { mapPausably, type Pausable } from '../time/pausable';
import { buildExportedUid } from './appointment-ids';

type PropertyValue = string | ICAL.Time | ICAL.Duration | null;

/** Leaves out properties that are null or empty. */
function buildComponent(name: string, properties: Record<string, PropertyValue>): ICAL.Component {
  const component = new ICAL.Component(name);
  for (const [propertyName, value] of Object.entries(properties)) {
    if (value) component.addPropertyWithValue(propertyName, value);
  }
  return component;
}

function toUtcTime(instant: number): ICAL.Time {
  return ICAL.Time.fromJSDate(new Date(instant), true);
}

function buildTimes({ date, start, durationMin }: Appointment) {
  const durationMs = durationMin === null ? null : durationMin * MINUTE_MS;
  if (start !== null) {
    return { dtstart: toUtcTime(start), dtend: durationMs ? toUtcTime(start + durationMs) : null };
  }
  const endDate = durationMs && addDays(date, Math.ceil(durationMs / DAY_MS));
  return {
    dtstart: ICAL.Time.fromDateString(date),
    dtend: endDate ? ICAL.Time.fromDateString(endDate) : null,
  };
}

function buildEvent(appointment: Appointment): ICAL.Component {
  const { id, title, place, notes, reminderMin, onlyMe, updatedAt } = appointment;
  const event = buildComponent('vevent', {
    uid: buildExportedUid(id),
    dtstamp: toUtcTime(updatedAt),
    'last-modified': toUtcTime(updatedAt),
    ...buildTimes(appointment),
    summary: title,
    location: place,
    description: notes,
    class: onlyMe ? 'PRIVATE' : null,
  });
  if (reminderMin !== null) {
    const trigger = ICAL.Duration.fromSeconds(-reminderMin * 60);
    event.addSubcomponent(
      buildComponent('valarm', { action: 'DISPLAY', description: title, trigger }),
    );
  }
  return event;
}

/** An iCalendar file with one event per appointment, in UTC. */
export function* writeCalendar(appointments: Appointment[]): Pausable<string> {
  const events = yield* mapPausably(appointments, (appointment) =>
    buildEvent(appointment).toString(),
  );
  return [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Steady//Appointments//EN',
    ...events,
    'END:VCALENDAR',
    '',
  ].join('\r\n');
}
