import { screen, waitFor } from '@testing-library/react-native';
import { buildRoutineEdits } from '../testing/routine-edits';
import { fillField, pressButton, renderSignedInApp, resumeAppAt } from './phone-app';
import { server } from './server';

test('a new routine is on Today, and its reminders fire with the app closed', async () => {
  const { notifications } = await renderSignedInApp();
  await pressButton('Create routine');
  await fillField('Routine name', 'Morning');
  await fillField('What to do', 'Brush teeth');
  await fillField('Time', '8:30');
  await pressButton('Add step');
  await fillField('What to do', 'Breakfast');
  await pressButton('Save routine');

  expect(await screen.findAllByRole('button', { name: /^Done: / })).toHaveLength(2);
  await waitFor(async () =>
    expect((await notifications.listScheduledIds()).length).toBeGreaterThanOrEqual(2),
  );
  screen.unmount();
  await server.setTime('2027-06-10T07:00:00Z');

  expect(notifications.listHistory()).toMatchObject([
    { title: 'Brush teeth', deliveredAt: Date.parse('2027-06-10T06:30:00Z') },
    { title: 'Breakfast', deliveredAt: Date.parse('2027-06-10T06:40:00Z') },
  ]);
});

test("backgrounded on Monday night and resumed on Tuesday, Today has Tuesday's steps", async () => {
  const routine = { name: 'Tuesdays', days: [2], steps: [{ title: 'Swim', time: '09:00' }] };
  const phone = await renderSignedInApp({ edits: buildRoutineEdits(routine) });
  await screen.findByText('Nothing is planned today');
  await resumeAppAt(phone, '2027-06-14T20:00:00Z');
  await screen.findByText(/^Monday/);

  await resumeAppAt(phone, '2027-06-15T05:00:00Z');

  expect(await screen.findByRole('button', { name: 'Done: Swim' })).toBeOnTheScreen();
});
