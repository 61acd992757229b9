import { expect, test } from 'vitest';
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
  const { next } = buildSimpleDay(AGENDA, 'wholeDay', NOW);
  expect(listIds(next)).toEqual(['due-dose', 'eat', 'later-dose']);
});

test('one step at a time still shows due and missed doses', () => {
  const { next, overdue } = buildSimpleDay(AGENDA, 'oneAtATime', NOW);
  expect(listIds([...next, ...overdue])).toEqual(['due-dose', 'missed-dose']);
});
