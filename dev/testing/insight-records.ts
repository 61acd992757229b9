import type { EmotionAnswer, EmotionEntry, Intensity } from '@steady/domain/entities/emotions';
import type { LocationEvent, LocationPoint } from '@steady/domain/entities/location';

export function buildLocationEventEdit(kind: LocationEvent['kind'], isoTime: string) {
  const data = { kind, at: Date.parse(isoTime), sourceDeviceId: 'other-phone' };
  return { entity: 'locationEvent', id: isoTime, data };
}

export function buildPointEdit(isoTime: string, fields: Partial<LocationPoint> = {}) {
  const data = { at: Date.parse(isoTime), lat: 40.4153, lng: -3.6845, accuracyM: 20, ...fields };
  return { entity: 'locationPoint', id: isoTime, data };
}

/** The entry's date is the UTC date of `isoTime`. */
export function buildCheckInEdit(
  isoTime: string,
  emotion: EmotionAnswer,
  intensity: Intensity,
  fields: Partial<EmotionEntry> = {},
) {
  const details = { trigger: '', behaviors: [], note: '', onlyMe: false, ...fields };
  const data = { date: isoTime.slice(0, 10), at: Date.parse(isoTime), emotion, intensity };
  return { entity: 'emotionEntry', id: isoTime, data: { ...data, ...details } };
}
