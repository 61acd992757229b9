import fc from 'fast-check';
import * as z from 'zod';

/** Set FUZZ_SCALE to multiply the length of a run. */
export function getFuzzOptions(runCount) {
  return { numRuns: runCount * Number(process.env.FUZZ_SCALE ?? 1) };
}

const EDGE_DATES = ['2027-06-10', '2027-06-09', '1900-01-01', '2999-12-31', '2028-02-29'];
const IMPOSSIBLE_TIMES = ['2027-02-30', '0000-00-00', '+275760-09-13', '24:00', '99:99'];
const INHERITED_KEYS = ['__proto__', 'constructor', 'toString'];
const MALFORMED_TEXTS = ['\0', 'a\0b', '\uD83D', 'a\uDC00', '\u202E', '\r\n', ' ', ''];
export const EDGE_STRINGS = [
  ...EDGE_DATES,
  ...IMPOSSIBLE_TIMES,
  ...INHERITED_KEYS,
  ...MALFORMED_TEXTS,
  ...['self', '00:00', '02:30', '23:59', '#a1b2c3', '555', '\'"\\%_{},', '<b>', '👩‍👩‍👧'],
];
const EDGE_NUMBERS = [0, -1, 0.5, 2 ** 31, 2 ** 53, 8.64e15 + 1, 1e308];

export const BAD_VALUES = [
  ...EDGE_STRINGS,
  ...EDGE_NUMBERS,
  ...[undefined, null, true, [], {}, [null], [[]], { length: 1 }, { toString: null }],
  'x'.repeat(5000),
  JSON.parse(`${'['.repeat(40)}${']'.repeat(40)}`),
  JSON.parse('{"__proto__":{"isGuardian":true}}'),
  { constructor: { prototype: {} } },
];

function buildStringArbitrary({ pattern = '', minLength = 0, maxLength = 200 }) {
  // An emoji that ends at the limit, and one that the limit cuts in half.
  const longTexts = [2, 1].map((gap) => `${'a'.repeat(Math.min(maxLength, 5000) - gap)}😀`);
  const candidates = [...EDGE_STRINGS, ...longTexts]
    .map((text) => text.slice(0, maxLength))
    .filter((text) => text.length >= minLength && new RegExp(pattern).test(text));
  return fc.constantFrom(...(candidates.length > 0 ? candidates : EDGE_STRINGS));
}

function buildArbitrary(schema, hints, name) {
  const alternatives = schema.anyOf ?? schema.oneOf;
  if (alternatives) return fc.oneof(...alternatives.map((one) => buildArbitrary(one, hints, name)));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if ('const' in schema) return fc.constant(schema.const);

  const { minimum = 0, maximum = 1e9, minItems = 0, maxItems = 3, properties = {} } = schema;
  switch ([schema.type].flat()[0]) {
    case 'string':
      return hints[name] ? fc.constantFrom(...hints[name]) : buildStringArbitrary(schema);
    case 'integer':
    case 'number':
      return fc.constantFrom(minimum, minimum + 1, maximum, Math.min(hints.now, maximum));
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    case 'array':
      return fc.array(buildArbitrary(schema.items ?? {}, hints, name), {
        minLength: minItems,
        maxLength: Math.min(maxItems, minItems + 3),
      });
    case 'object':
      return fc.record(
        Object.fromEntries(
          Object.entries(properties).map(([key, one]) => [key, buildArbitrary(one, hints, key)]),
        ),
      );
    default:
      return fc.constantFrom(...BAD_VALUES);
  }
}

/**
 * Values at the edges of what `zodSchema` accepts, so that most pass validation and reach the code
 * behind it. `hints` holds `now`, and the strings to use for each property name, such as real ids.
 */
export function buildEdgeArbitrary(zodSchema, hints) {
  return buildArbitrary(z.toJSONSchema(zodSchema, { io: 'input', unrepresentable: 'any' }), hints);
}

function listPaths(value) {
  const keys = typeof value === 'object' && value !== null ? Object.keys(value) : [];
  return [[], ...keys.flatMap((key) => listPaths(value[key]).map((path) => [key, ...path]))];
}

function replaceAtPath(value, [key, ...rest], replacement) {
  if (key === undefined) return replacement;
  const child = replaceAtPath(value[key], rest, replacement);
  return Array.isArray(value) ? value.with(Number(key), child) : { ...value, [key]: child };
}

/** `value` with one of its parts, at any depth, replaced by a bad value. */
export function buildMutatedJson(value) {
  return fc
    .tuple(fc.constantFrom(...listPaths(value)), fc.constantFrom(...BAD_VALUES))
    .map(([path, replacement]) => replaceAtPath(value, path, replacement));
}

/** `bytes` truncated, or with a few bytes overwritten. */
export function buildMutatedBytes(bytes) {
  const index = fc.noBias(fc.nat(bytes.length - 1));
  return fc.oneof(
    index.map((length) => bytes.slice(0, length)),
    fc.array(fc.tuple(index, fc.nat(255)), { minLength: 1, maxLength: 4 }).map((changes) => {
      const copy = Uint8Array.from(bytes);
      for (const [byteIndex, byte] of changes) copy[byteIndex] = byte;
      return copy;
    }),
  );
}
