import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { idSchema } from '../fields';

const EXPORTED_UID_SUFFIX = '@steady';
const HASH_LENGTH = 32;

export function hashText(text: string): string {
  return bytesToHex(sha256(utf8ToBytes(text))).slice(0, HASH_LENGTH);
}

export function buildExportedUid(appointmentId: string): string {
  return `${appointmentId}${EXPORTED_UID_SUFFIX}`;
}

/** Derives from the UID alone, so a second import or device updates the same records. */
export function buildSeriesId(uid: string): string {
  const exportedId = uid.endsWith(EXPORTED_UID_SUFFIX) && uid.slice(0, -EXPORTED_UID_SUFFIX.length);
  return idSchema.safeParse(exportedId).data ?? `ics-${hashText(uid)}`;
}

export function buildAppointmentId(seriesId: string, occurrenceKey: string): string {
  return occurrenceKey ? `${seriesId}_${occurrenceKey}` : seriesId;
}
