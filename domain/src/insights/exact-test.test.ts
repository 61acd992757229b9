import { expect, test } from 'vitest';
import { adjustPValue, runExactTest } from './exact-test';

const testTable = (groupMatchCount, groupSize, otherMatchCount, otherSize) =>
  runExactTest({ groupMatchCount, groupSize, otherMatchCount, otherSize });

test.each([
  [4, 1 / 70],
  [3, 17 / 70],
  [0, 1],
])('%i of 4 matches falling in a group of 4 out of 8 has the p-value %f', (count, expected) => {
  expect(testTable(count, 4, 4 - count, 4).pValue).toBeCloseTo(expected, 12);
});

test('two tests with the same margins double the p-value', () => {
  const tests = [testTable(4, 4, 0, 4), testTable(2, 4, 2, 4)];
  expect(adjustPValue(1 / 70, tests)).toBeCloseTo(2 / 70, 12);
});

test('a test that cannot reach the p-value does not raise it', () => {
  const tests = [testTable(4, 4, 0, 4), testTable(1, 4, 0, 4)];
  expect(adjustPValue(1 / 70, tests)).toBeCloseTo(1 / 70, 12);
});
