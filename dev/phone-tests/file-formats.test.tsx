import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { VITAMIN_EDIT } from '../testing/routine-edits';
import { pressButton, renderSignedInApp } from './phone-app';

// The formats' rules are tested elsewhere. These run their libraries without Node's extra built-ins.

const WEEKLY_EVENT = [
  'BEGIN:VCALENDAR',
  'BEGIN:VEVENT',
  'UID:therapy',
  'SUMMARY:Therapy',
  'DTSTART;TZID=Romance Standard Time:20270614T100000',
  'RRULE:FREQ=WEEKLY;COUNT=3',
  'END:VEVENT',
  'END:VCALENDAR',
].join('\r\n');

async function exportFile({ files }, buttonName) {
  await pressButton(buttonName);
  await waitFor(() => expect(files.sharedFiles).toHaveLength(1));
  return files.sharedFiles[0];
}

test('a recurring event is imported and exported', async () => {
  const phone = await renderSignedInApp({ path: '/health/calendar-files' });
  phone.files.filesToPick.push({ name: 'a.ics', bytes: new TextEncoder().encode(WEEKLY_EVENT) });
  await pressButton('Choose a calendar file');
  await pressButton('Import 3 appointments');
  await screen.findByText('No routine yet');
  act(() => router.push('/health/calendar-files'));

  const { bytes } = await exportFile(phone, 'Export 3 appointments');

  expect(new TextDecoder().decode(bytes)).toContain('DTSTART:20270628T080000Z');
});

test('an exported board package is read back', async () => {
  const phone = await renderSignedInApp({ path: '/cards/files' });
  phone.files.filesToPick.push(await exportFile(phone, 'Export cards'));

  await pressButton('Choose a file');

  expect(await screen.findByText('You already have every card in this file.')).toBeOnTheScreen();
});

test('a data export is read back', async () => {
  const phone = await renderSignedInApp({ path: '/settings/data', edits: [VITAMIN_EDIT] });
  phone.files.filesToPick.push(await exportFile(phone, 'Export my data'));

  await pressButton('Choose an export file');

  expect(await screen.findByText(/^Exported on 10 Jun 2027/)).toBeOnTheScreen();
});
