/** For record fields, which are JSON values whose key order their schema fixes. */
export function isSameValue(a: unknown, b: unknown): boolean {
  return JSON.stringify(a) === JSON.stringify(b);
}

export function listChangedFields<Data extends object>(before: Data, after: Data): (keyof Data)[] {
  const fields = Object.keys(after) as (keyof Data)[];
  return fields.filter((field) => !isSameValue(before[field], after[field]));
}

/** `target`, with `fields` taken from `source`. */
export function copyFields<Data extends object>(
  target: Data,
  source: Data,
  fields: (keyof Data)[],
): Data {
  return { ...target, ...Object.fromEntries(fields.map((field) => [field, source[field]])) };
}
