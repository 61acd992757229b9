import { createMonitoring } from '@steady/app/device/monitoring/adapter';
import { waitFor } from '@testing-library/react-native';
import { startCrashCollector } from './crash-collector';
import { createPhone } from './phone-app';

const SENSITIVE_TEXT = 'Examplol 20 mg\n    at Examplol (40.41678:3:70379)';
const SENSITIVE_PATTERN = /Examplol|40\.41678|"colno":70379/;

let collector;
let fetchSpy;
let monitoring;

beforeAll(async () => {
  collector = await startCrashCollector();
  fetchSpy = jest.spyOn(globalThis, 'fetch').mockImplementation(createPhone().network.fetch);
  // On any other engine, Sentry replaces the global `Promise`.
  globalThis.HermesInternal = { hasPromise: () => true, enablePromiseRejectionTracker: jest.fn() };
  const systemHandler = jest.fn();
  ErrorUtils.setGlobalHandler(systemHandler);
  monitoring = createMonitoring(collector.dsn);
  await waitFor(() => expect(ErrorUtils.getGlobalHandler()).not.toBe(systemHandler));
});

afterAll(() => {
  delete globalThis.HermesInternal;
  fetchSpy.mockRestore();
  collector.close();
});

async function waitForReport(errorType) {
  await waitFor(() => expect(collector.bodies.join()).toContain(`"type":"${errorType}"`));
  return collector.bodies.join();
}

test('the report of a caught error holds no health text or coordinates', async () => {
  monitoring.reportError(new RangeError(SENSITIVE_TEXT, { cause: new Error(SENSITIVE_TEXT) }));
  expect(await waitForReport('RangeError')).not.toMatch(SENSITIVE_PATTERN);
});

test('the report of an uncaught error holds no health text or coordinates', async () => {
  ErrorUtils.reportError(new TypeError(SENSITIVE_TEXT, { cause: new Error(SENSITIVE_TEXT) }));
  expect(await waitForReport('TypeError')).not.toMatch(SENSITIVE_PATTERN);
});
