import { screen, waitFor } from '@testing-library/react-native';
import { buildRoutineEdits, LAUNDRY, MORNING, VITAMIN_EDIT } from '../testing/routine-edits';
import { findHeading, pressButton, renderSignedInApp, restartApp, resumeAppAt } from './phone-app';
import { server } from './server';

test.each([
  ['wholeDay', 3],
  ['nowAndNext', 2],
  ['oneAtATime', 1],
])('the daily structure %s shows %i of 3 steps', async (dayStructure, expectedCount) => {
  await renderSignedInApp({
    preferences: { dayStructure },
    edits: buildRoutineEdits(MORNING),
  });
  expect(await screen.findAllByRole('button', { name: /^Done: / })).toHaveLength(expectedCount);
});

test('one thing at a time still shows a dose that is due', async () => {
  const edits = [...buildRoutineEdits(MORNING), VITAMIN_EDIT];
  const phone = await renderSignedInApp({
    preferences: { dayStructure: 'oneAtATime' },
    edits,
  });
  await screen.findByText('Get dressed');
  await resumeAppAt(phone, '2027-06-10T06:21:00Z');
  expect(await screen.findByRole('button', { name: /^Taken: Vitamin D/ })).toBeOnTheScreen();
});

test('hiding Feelings removes the check-in from Today', async () => {
  await renderSignedInApp({ preferences: { hiddenFeatures: ['emotions'] } });
  await screen.findByText('No routine yet');
  expect(screen.queryByText('How do I feel?')).toBeNull();
});

test('Today gives notice two minutes before a step', async () => {
  const edits = buildRoutineEdits({ ...MORNING, changeNotice: true });
  const phone = await renderSignedInApp({ edits });
  await screen.findByText('Get dressed');
  await resumeAppAt(phone, '2027-06-10T08:08+02:00');
  expect(await screen.findByText('Soon: Breakfast')).toBeOnTheScreen();
  expect(phone.haptics.tapCount).toBe(1);
});

describe('step by step', () => {
  const edits = buildRoutineEdits({ ...LAUNDRY, readAloud: true, changeNotice: true });
  const listSpokenTexts = ({ speech }) => speech.audibleUtterances.map(({ text }) => text);

  async function followRoutineUntilNotice(preferences) {
    const phone = await renderSignedInApp({ preferences, edits, path: '/routines' });
    await pressButton('Start: Laundry');
    await screen.findByText('Then: Start the machine');
    await resumeAppAt(phone, '2027-06-10T05:09:00Z');
    await screen.findByText('Soon: Start the machine');
    return phone;
  }

  test('the notice before a change is spoken and vibrates once', async () => {
    const phone = await followRoutineUntilNotice();
    await waitFor(() => expect(listSpokenTexts(phone).at(-1)).toContain('Soon: Start the machine'));
    expect(phone.haptics.tapCount).toBe(1);
  });

  test('with sound and vibration off, the notice is only shown', async () => {
    const phone = await followRoutineUntilNotice({ sound: false, haptics: false });
    expect(listSpokenTexts(phone)).toEqual([]);
    expect(phone.haptics.tapCount).toBe(0);
  });

  test('a plan resumes after the app closes', async () => {
    const phone = await renderSignedInApp({ edits, path: '/routines' });
    await pressButton('Start: Laundry');
    await pressButton('Done');
    await findHeading('Start the machine');
    await pressButton('More time');
    await resumeAppAt(phone, new Date(server.clock.now() + 245_000).toISOString());
    await screen.findByText('About 11 minutes left');

    await restartApp(phone);
    await pressButton('Continue: Laundry, Start the machine');

    expect(await findHeading('Laundry · step 2 of 3')).toBeOnTheScreen();
    expect(screen.getByText('About 11 minutes left')).toBeOnTheScreen();
  });
});
