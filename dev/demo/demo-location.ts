import type { RecordEdit } from '@steady/domain/records/edits';
import { WORKDAYS, type DemoDay, type TimedEdit } from './demo-day';

// Open spaces and main roads in London, so that no point is anyone's address.
const HOME = { lat: 51.5478, lng: -0.1025 };
const PARK = { lat: 51.5611, lng: -0.0877 };
const WORKPLACE = { lat: 51.5299, lng: -0.1276 };
const BUS_STOP = { lat: 51.5415, lng: -0.1027 };
const INTERCHANGE = { lat: 51.5319, lng: -0.1061 };

const WORKDAY_POSITIONS = {
  '08:00': HOME,
  '08:35': BUS_STOP,
  '08:55': INTERCHANGE,
  '09:15': WORKPLACE,
  '12:00': WORKPLACE,
  '14:00': WORKPLACE,
  '16:40': INTERCHANGE,
  '17:00': BUS_STOP,
  '17:30': HOME,
  '21:00': HOME,
};
const WEEKEND_POSITIONS = { '09:30': HOME, '11:20': PARK, '11:50': PARK, '13:00': HOME };
const MAX_JITTER_MICRODEGREES = 400;

export function buildLocationSwitchEdit(kind: 'enabled' | 'disabled', at: number): RecordEdit {
  return { entity: 'locationEvent', id: kind, data: { kind, at, sourceDeviceId: 'demo-phone' } };
}

export function generateLocationPoints(day: DemoDay): TimedEdit[] {
  const { date, weekday, random, drawInstant } = day;
  const positions = WORKDAYS.includes(weekday) ? WORKDAY_POSITIONS : WEEKEND_POSITIONS;
  const addJitter = (degrees: number) =>
    degrees + random.drawInteger(-MAX_JITTER_MICRODEGREES, MAX_JITTER_MICRODEGREES) / 1e6;

  return Object.entries(positions).map(([time, { lat, lng }]) => {
    const at = drawInstant(time, 4);
    const accuracyM = random.drawInteger(10, 65);
    const data = { at, lat: addJitter(lat), lng: addJitter(lng), accuracyM };
    return { at, edit: { entity: 'locationPoint', id: `${date}_${time}`, data } };
  });
}
