import * as z from 'zod';
import { DAY_MS } from '../time/clock';

/** Crockford base 32. */
export const INVITE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const INVITE_CODE_LENGTH = 6;
export const INVITE_LIFETIME_MS = DAY_MS;

const INVITE_CODE_PATTERN = new RegExp(`^[${INVITE_ALPHABET}]{${INVITE_CODE_LENGTH}}$`);
/** Spaces, dashes, and the invisible marks that messaging apps add to copied text. */
const SEPARATORS = /[\s\u200B-\u2015\u2212-]/g;

function normalizeInviteCode(text: string): string {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(SEPARATORS, '')
    .replaceAll('O', '0')
    .replace(/[IL]/g, '1');
}

export const inviteCodeSchema = z
  .string()
  .overwrite(normalizeInviteCode)
  .refine((code) => INVITE_CODE_PATTERN.test(code), {
    params: { messageKey: 'circle.join.codeFormat' },
  });

export interface Invite {
  expiresAt: number;
  isUsed: boolean;
}

export function getInviteStatus({ expiresAt, isUsed }: Invite, now: number) {
  if (isUsed) return 'used';
  return now < expiresAt ? 'valid' : 'expired';
}
