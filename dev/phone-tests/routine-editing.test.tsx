import { screen, within } from '@testing-library/react-native';
import { buildRoutineEdits, LAUNDRY, MORNING } from '../testing/routine-edits';
import {
  fillField,
  findButton,
  pressButton,
  pressControl,
  renderSignedInApp,
  restartApp,
  waitForReminder,
} from './phone-app';

test('a rejected routine shows its errors and keeps its draft', async () => {
  const phone = await renderSignedInApp();
  await pressButton('Start from an example');
  await pressButton('Bedtime, 5 steps');
  await pressButton(/^Step 2:/);
  await fillField('What to do', 'a'.repeat(81));
  await fillField('Time', 'soon');
  await pressButton(/^Step 5:/);

  await pressButton('Save routine');

  const errors = await within(await screen.findByLabelText('Step 2')).findAllByRole('alert');
  expect(errors.map(({ props }) => props.children)).toEqual([
    'This is too long. Use 80 characters or fewer.',
    'This time is not clear. Type it like 8:30 or 20:30.',
  ]);
  await restartApp(phone, '/routines/new?starter=bedtime');
  expect(await findButton(/^Step 2: a{81},/)).toBeOnTheScreen();
});

test('Running late moves the steps and their reminders', async () => {
  const phone = await renderSignedInApp({ edits: buildRoutineEdits(MORNING) });

  await pressButton('Running late');
  await pressButton('+30 minutes: Morning');

  await findButton(/^Brush teeth, 0?9:00/);
  await waitForReminder(phone, 'Get dressed', '2027-06-10T08:30+02:00');
});

test('a task for tomorrow is marked as different from usual', async () => {
  await renderSignedInApp({ edits: buildRoutineEdits(MORNING) });
  await pressButton(/^Look ahead/);
  await screen.findByText('Nothing is different from usual.');

  await pressButton('Add a task');
  await fillField('What to do', 'Post a letter');
  await pressButton('Save task');

  expect(await screen.findByText(/Only on this day/)).toBeOnTheScreen();
  expect(screen.getByText('Post a letter')).toBeOnTheScreen();
});

test('a low-energy day leaves the essential step', async () => {
  await renderSignedInApp({ edits: buildRoutineEdits(MORNING) });
  await pressButton(/^Change today/);
  await pressControl('switch', 'Low-energy day');
  await pressButton('Close');
  expect(await screen.findByText('Morning, step 1 of 1')).toBeOnTheScreen();
});

test('a duplicate is a second routine with steps of its own', async () => {
  await renderSignedInApp({ edits: buildRoutineEdits(LAUNDRY), path: '/routines' });
  await pressButton('Laundry, 3 steps');
  await pressButton(/^Duplicate/);
  await screen.findByText('New routine');
  await pressButton('Save routine');

  expect(await screen.findByRole('button', { name: 'Laundry (copy), 3 steps' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Laundry, 3 steps' })).toBeOnTheScreen();
});
