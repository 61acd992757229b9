/**
 * Orders ids, dates and sort keys by code unit. `localeCompare` is for names only: its order depends
 * on the device's language, and Hermes builds a native collator for each call.
 */
export function compareKeys(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
