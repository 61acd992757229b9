import { loadLastTakenMark } from '@steady/domain/health/medications';
import { loadSupplies } from '@steady/domain/health/supply';
import { loadReferencedImageIds } from '@steady/domain/images/image-references';
import { expect, test } from 'vitest';
import { launchRoutineClient, THURSDAY } from '../support/routine-client';

const { reader, writeEdits, clock } = await launchRoutineClient();
const timeFields = { date: THURSDAY, at: clock.now() };
const mark = { ...timeFields, slotId: null, status: 'taken' };
const message = { ...timeFields, role: 'user', channel: 'chat', language: 'en', text: 'Hello' };
const supply = { unitCount: 10, countedAt: 0, unitsPerDose: 1, refillThreshold: 2 };

await writeEdits([
  ...['first', 'second', 'third'].flatMap((id) => [
    { entity: 'doseRecord', id, data: { ...mark, medicationId: 'daily' } },
    { entity: 'chatMessage', id, data: message },
  ]),
  { entity: 'doseRecord', id: 'rare', data: { ...mark, medicationId: 'rare' } },
  { entity: 'medicationSupply', id: 'rare', data: supply },
  { entity: 'chatMessage', id: 'photo', data: { ...message, imageId: 'letter' } },
]);

async function countReadRecords(entity, loadResult) {
  let recordCount = 0;
  const result = await loadResult({
    async list(name, range) {
      const records = await reader.list(name, range);
      if (name === entity) recordCount += records.length;
      return records;
    },
  });
  return { result, recordCount };
}

test("the last dose of a never-taken medication reads no other medication's marks", async () => {
  const loadResult = (countingReader) => loadLastTakenMark(countingReader, 'unused');
  expect(await countReadRecords('doseRecord', loadResult)).toEqual({
    result: null,
    recordCount: 0,
  });
});

test("a supply reads only its own medication's marks", async () => {
  expect(await countReadRecords('doseRecord', loadSupplies)).toMatchObject({
    result: [{ remainingCount: 9 }],
    recordCount: 1,
  });
});

test('listing images reads only the chat messages that have one', async () => {
  expect(await countReadRecords('chatMessage', loadReferencedImageIds)).toEqual({
    result: new Set(['letter']),
    recordCount: 1,
  });
});
