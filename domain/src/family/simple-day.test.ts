import { expect, test } from 'vitest';
import { HOUR_MS } from '../time/clock';
import { buildSimpleDay } from './simple-day';

const NOW = 1000;
const buildStep = (id, dueAt) => ({ kind: 'step', id, dueAt, step: { id } });
const buildDose = (id, dueAt) => ({ kind: 'dose', id, dueAt });
const listIds = (items) => items.map(({ id }) => id);
const AGENDA = {
  current: buildDose('due-dose', NOW),
  pending: [buildStep('dress', NOW), buildStep('eat', NOW + 1), buildDose('later-dose', NOW + 2)],
  untimed: [],
  overdue: [buildStep('missed-step', 0), buildDose('missed-dose', 0)],
};

test('a due dose does not replace the current step', () => {
  expect(buildSimpleDay(AGENDA, 'wholeDay', NOW).currentStep).toEqual({ id: 'dress' });
});

test('the whole day lists every other item in order', () => {
  const { due, next } = buildSimpleDay(AGENDA, 'wholeDay', NOW);
  expect(listIds(due)).toEqual(['due-dose']);
  expect(listIds(next)).toEqual(['eat', 'later-dose']);
});

test('one step at a time still shows due and missed doses', () => {
  const { due, next, overdue } = buildSimpleDay(AGENDA, 'oneAtATime', NOW);
  expect(listIds([...due, ...next, ...overdue])).toEqual(['due-dose', 'missed-dose']);
});

test.each([
  [HOUR_MS, { id: 'pajamas' }],
  [HOUR_MS + 1, null],
])('a step that is due in %i ms gives the current step %j', (leadMs, expected) => {
  const agenda = { ...AGENDA, current: buildStep('pajamas', NOW + leadMs), pending: [] };
  expect(buildSimpleDay(agenda, 'wholeDay', NOW).currentStep).toEqual(expected);
});
