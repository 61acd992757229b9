import { configure } from '@testing-library/react-native';

// Hermes lacks these, so shared code must run without them.
for (const name of [
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'Segmenter',
  'DisplayNames',
]) {
  Reflect.deleteProperty(Intl, name);
}

configure({ asyncUtilTimeout: 30_000 });

// SQLite and the server answer in real time, so their updates cannot be wrapped in act().
const logError = console.error;
console.error = (...parts) => {
  if (!String(parts[0]).includes('act(')) logError(...parts);
};
