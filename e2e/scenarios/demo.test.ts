import { generateHistory } from '@steady/dev/demo/generate-history';
import { DEMO_PASSWORD, DEMO_PEOPLE, seedDemo } from '@steady/dev/demo/seed-demo';
import { createTestApiClient } from '@steady/dev/testing/test-account';
import { TEST_START_TIME } from '@steady/dev/testing/test-clock';
import { findPatterns } from '@steady/domain/insights/patterns';
import { scoreOccurrences } from '@steady/domain/insights/schedule-statistics';
import { loadStepOccurrences } from '@steady/domain/routines/step-occurrences';
import { buildZoneTimeline } from '@steady/domain/schedule/timeline';
import { careLinksTable } from '@steady/server/access/care-links-table';
import { loadEntitlement } from '@steady/server/plans/load-entitlement';
import { entitlementsTable } from '@steady/server/plans/tables';
import { createRecordReader } from '@steady/server/records/find-records';
import { peopleTable } from '@steady/server/records/tables';
import { expect, test } from 'vitest';
import { startFileServer } from '../support/scenario-server';

const server = await startFileServer();
const printedLines = await seedDemo(server.context);

const signIn = ({ email }) =>
  createTestApiClient(server.url)('signIn', { email, password: DEMO_PASSWORD, deviceName: '' });
const recipientId = (await signIn(DEMO_PEOPLE.recipient)).account.id;
const reader = createRecordReader(server.store, recipientId);
const zones = buildZoneTimeline(await reader.list('zoneChange'), 'UTC');
const historyOptions = { dayCount: 30, seed: 1, now: TEST_START_TIME, zone: 'Europe/Madrid' };

test('the printed lines hold both sign-ins', () => {
  expect(printedLines).toEqual([
    expect.stringContaining('sam@example.org, password "quiet green train"'),
    expect.stringContaining('alex@example.org, password "quiet green train"'),
  ]);
});

test('the recipient is on Premium', async () => {
  const { tier } = await loadEntitlement(server.store, recipientId, server.clock.now());
  expect(tier).toBe('premium');
});

test.each(['stepCompletion', 'doseRecord', 'emotionEntry', 'locationPoint'])(
  'the caregiver can read the %s history',
  async (entity) => {
    const callApi = createTestApiClient(server.url, (await signIn(DEMO_PEOPLE.caregiver)).token);
    const { records } = await callApi('readRecords', { ownerId: recipientId, entity, range: {} });
    expect(records.length).toBeGreaterThan(30);
  },
);

test('the routines have a past, with most steps done and some missed', async () => {
  const period = { firstDate: '2027-05-13', lastDate: '2027-06-08' };
  const occurrences = await loadStepOccurrences(reader, zones, period);
  const { percent, denominator } = scoreOccurrences(occurrences, server.clock.now());
  expect(percent).toBeGreaterThan(70);
  expect(denominator).toBeGreaterThan(occurrences.filter(({ mark }) => mark).length);
});

test('the check-ins hold a pattern for Insights to show', async () => {
  const entries = await reader.list('emotionEntry');
  expect(findPatterns(entries, await reader.list('calmSession'), zones)).not.toHaveLength(0);
});

test('seeding again, as on a restart, changes nothing', async () => {
  const readTables = () =>
    Promise.all(
      [peopleTable, careLinksTable, entitlementsTable].map((table) => server.store.find(table, {})),
    );
  const rowsBefore = await readTables();

  await seedDemo(server.context);

  expect(await readTables()).toEqual(rowsBefore);
});

test('the seed alone decides the history', () => {
  const history = generateHistory(historyOptions);
  expect(generateHistory(historyOptions)).toEqual(history);
  expect(generateHistory({ ...historyOptions, seed: 2 })).not.toEqual(history);
});

test('ten years of history cover every past day', () => {
  const { dailyEdits } = generateHistory({ ...historyOptions, dayCount: 3653 });
  const marks = dailyEdits.filter(({ entity }) => entity === 'stepCompletion');
  expect(new Set(marks.map(({ data }) => data.date)).size).toBe(3652);
});
