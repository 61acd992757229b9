export interface PhoneNumber {
  /** What a keypad dials: digits, with an optional leading `+`, `*` or `#`. */
  dialString: string;
  extension: string | null;
}

/** Spaces, punctuation, dashes, and the invisible direction marks that a pasted contact carries. */
const SEPARATORS = /[\s().·/\u200b\u200e-\u2015\u202a-\u202e\u2066-\u2069\u2212-]/g;
/** The "(0)" of "+44 (0)20", which must not be dialed after a country code. */
const OPTIONAL_TRUNK_PREFIX = /((?:\+|00)\d{1,3})\s*\(0\)/;
/** E.164 allows 15 digits, which can follow a two-digit international prefix. */
const NUMBER_PATTERN =
  /^(?:tel:?)?([+*#]?\d{2,17})(?:(?:,+|[,;]?(?:ext[=:]?|extensi[oó]n|x|#))(\d{1,6}))?$/;

/**
 * Reads a number in any usual notation, or returns null. It does not validate against a numbering
 * plan, because that would refuse short codes and numbers newer than the app.
 */
export function parsePhoneNumber(text: string): PhoneNumber | null {
  const compactText = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(OPTIONAL_TRUNK_PREFIX, '$1')
    .replace(SEPARATORS, '');
  const [, dialString, extension = null] = NUMBER_PATTERN.exec(compactText) ?? [];
  return dialString ? { dialString, extension } : null;
}

/** A comma makes the phone pause before it dials the extension. */
export function formatTelUrl({ dialString, extension }: PhoneNumber): string {
  return `tel:${dialString.replace('#', '%23')}${extension ? `,${extension}` : ''}`;
}

/** iOS does not dial a `tel:` link that contains `*` or `#`. */
export function needsManualDialing(text: string): boolean {
  return /^[*#]/.test(text);
}
