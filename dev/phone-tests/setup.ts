import { configure } from '@testing-library/react-native';

/** Node has these, and Hermes lacks them or cannot be relied on for them. The app must run without. */
const UNSUPPORTED_BUILT_INS = [
  [globalThis, ['crypto', 'FinalizationRegistry', 'Iterator', 'Temporal']],
  [Array, ['fromAsync']],
  [Array.prototype, ['toSorted']],
  [Map, ['groupBy']],
  [Object, ['groupBy']],
  [String.prototype, ['isWellFormed', 'toWellFormed']],
  [Intl, ['DisplayNames', 'DurationFormat', 'ListFormat', 'Locale', 'PluralRules']],
  [Intl, ['RelativeTimeFormat', 'Segmenter', 'supportedValuesOf']],
  [Intl.DateTimeFormat.prototype, ['formatRange', 'formatRangeToParts', 'formatToParts']],
  [Intl.NumberFormat.prototype, ['formatRange', 'formatRangeToParts', 'formatToParts']],
];

for (const [target, names] of UNSUPPORTED_BUILT_INS) {
  for (const name of names) Reflect.deleteProperty(target, name);
}

// React captures a stack trace for each element that it creates, and Jest's limit is 100 frames.
// jest-expo needs a few, to find each native module's mock.
Error.stackTraceLimit = 8;

configure({ asyncUtilTimeout: 30_000 });

// SQLite and the server answer in real time, so their updates cannot be wrapped in act().
const logError = console.error;
console.error = (...parts) => {
  if (!String(parts[0]).includes('act(')) logError(...parts);
};
