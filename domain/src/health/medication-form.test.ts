import { expect, test } from 'vitest';
import { medicationFormSchema, toMedicationFormValues } from './medication-form';

function listInvalidFields(overrides) {
  const values = { ...toMedicationFormValues(null, '2027-06-10'), name: 'Examplol', ...overrides };
  return (
    medicationFormSchema.safeParse(values).error?.issues.map(({ path }) => path.join('.')) ?? []
  );
}

test.each([
  ['a blank name', { name: '  ' }, 'name'],
  ['an over-long dose', { dose: 'x'.repeat(81) }, 'dose'],
  ['an unclear time', { times: ['08:00', 'noon'] }, 'times.1'],
  ['a repeated time', { times: ['08:00', '08:00'] }, 'times.1'],
  ['nine times', { times: Array.from({ length: 9 }, (_, hour) => `0${hour}:00`) }, 'times'],
  ['no weekday', { frequencyKind: 'weekdays' }, 'days'],
  [
    'an end before the start',
    { hasStartDate: true, hasEndDate: true, endDate: '2027-06-09' },
    'endDate',
  ],
  ['an empty supply count', { tracksSupply: true }, 'supply.unitCount'],
])('%s is reported at its field', (_name, overrides, expectedPath) => {
  expect(listInvalidFields(overrides)).toEqual([expectedPath]);
});

test('a hidden field does not block saving', () => {
  expect(listInvalidFields({ frequencyKind: 'asNeeded', times: ['noon'], everyDays: NaN })).toEqual(
    [],
  );
});
