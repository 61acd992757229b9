import { grantPlan } from '@steady/dev/billing/grant-plan';
import { seedHistory } from '@steady/dev/demo/seed-history';
import { buildAppointmentEdit, buildMedicationEdit } from '@steady/dev/testing/health-edits';
import { buildCheckInEdit } from '@steady/dev/testing/insight-records';
import { createTestAccount } from '@steady/dev/testing/test-account';
import { buildOccurrenceId } from '@steady/domain/schedule/occurrence';
import { DAY_MS } from '@steady/domain/time/clock';
import { addCaregiver } from '../../alerts';
import {
  changeScreen,
  fillField,
  navigateTo,
  openDialog,
  openScreen,
  pickFile,
  waitForText,
} from '../steps';

const PIN_DIGITS = ['2', '4', '6', '8'];
const GROUP_NAMES = ['At the doctor', 'At school', 'At the shops', 'On the bus', 'Food and drink'];

const EXTRA_EDITS = [
  {
    entity: 'oneOffTask',
    id: 'parcel',
    data: {
      title: 'Post the parcel',
      date: '2027-06-10',
      time: '16:00',
      durationMin: 15,
      picture: null,
      reminder: false,
      essential: false,
      plannedAt: 0,
    },
  },
  {
    entity: 'medicationSupply',
    id: 'vitamin-d',
    data: { unitCount: 35, countedAt: 0, unitsPerDose: 1, refillThreshold: 14 },
  },
  buildMedicationEdit({ name: 'Iron', times: ['01:00'] }),
  buildMedicationEdit({ frequencyKind: 'asNeeded' }),
  ...['2027-06-10', '2027-06-17'].map((date, index) =>
    buildAppointmentEdit(`therapy-${index}`, {
      title: 'Therapy',
      seriesId: 'therapy',
      date,
      start: Date.parse(`${date}T09:00Z`),
    }),
  ),
  ...GROUP_NAMES.map((name, order) => ({
    entity: 'cardGroup',
    id: `group-${order}`,
    data: { name, order },
  })),
  { ...buildCheckInEdit('2027-06-09T20:00Z', 'anxious', 4), id: 'anxious' },
];

/** A Premium account with 30 days of history and a caregiver. */
export async function seedOwnRecords(server, preferences) {
  const account = await createTestAccount(server, preferences);
  await seedHistory(server.context, account.id, { dayCount: 30, seed: 1 });
  await grantPlan(server.context, account.id, 'premium');
  // Written a day earlier, so that the 01:00 dose is already late.
  server.clock.advance(-DAY_MS);
  await account.writeEdits(EXTRA_EDITS);
  server.clock.advance(DAY_MS);
  await addCaregiver(server, account, ['crisisAlerts']);
  return { account, ids: { eveningDoseId: buildOccurrenceId('melatonin-0', '2027-06-10') } };
}

const buildTextFile = (name, text) => ({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });

const buildBoardFile = () =>
  buildTextFile(
    'lunch.obf',
    JSON.stringify({ name: 'Lunch', buttons: [{ label: 'Soup' }, { label: 'Bread' }] }),
  );

const buildCalendarFile = () =>
  buildTextFile(
    'clinic.ics',
    [
      'BEGIN:VCALENDAR',
      'BEGIN:VEVENT',
      'SUMMARY:Clinic',
      'DTSTART:20270611T100000Z',
      'END:VEVENT',
      'END:VCALENDAR',
    ].join('\r\n'),
  );

const pressText =
  (text) =>
  ({ page }) =>
    page.getByText(text).first().click();
const pressLateDose = ({ page, t }) =>
  page
    .getByLabel(`${t('health.dose.take')}: Iron`)
    .last()
    .click();
const waitForRecord =
  (text) =>
  ({ page }) =>
    page.getByText(text).first().waitFor();

export const OWN_RECORD_STEPS = [
  openScreen('/'),
  openDialog('today/adjust/running-late', 'today.adjust.runningLate'),
  openDialog('today/adjust/adjust-day-sheet', 'today.adjust.title'),
  openScreen('/ahead'),
  openScreen('/follow/morning'),
  openScreen('/tasks/new'),
  openScreen('/follow/evening?stepId=evening-3'),
  changeScreen('routine finished', 'today.done'),
  openScreen('/tasks/parcel'),
  openDialog('pictures/picture-picker', 'pictures.choose'),
  openScreen('/routines'),
  openDialog('routines/history-section', 'routines.history.erase'),
  openScreen('/routines/new'),
  openScreen('/routines/morning'),

  openScreen('/calm'),
  openScreen('/calm/breathing'),
  changeScreen('breathing started', 'calm.start'),
  openScreen('/calm/timer'),
  changeScreen('timer started', 'calm.start'),
  changeScreen('calm rating', 'calm.finish'),
  openScreen('/calm/grounding'),
  openScreen('/crisis'),
  changeScreen('alert sent', 'crisis.plan.expand', 'alerts.send.button'),
  openScreen('/crisis/country'),
  openDialog('crisis/country-screen', 'crisis.country.custom'),
  openScreen('/about-me'),
  openDialog('profile/about-me-screen', 'profile.aboutMe.choose'),

  openScreen('/cards'),
  openDialog('cards/card-overlay', 'cards.starters.tooLoud'),
  openScreen('/cards/show?starter=tooLoud'),
  openScreen('/cards/type'),
  openScreen('/cards/conversation'),
  openScreen('/cards/new'),
  openDialog('cards/group-sheet', 'cards.editor.group'),
  openScreen('/cards/edit'),
  openScreen('/cards/edit/write-it-down'),
  openScreen('/cards/groups'),
  openDialog('cards/edit/group-editor', pressText('At school')),
  openScreen('/cards/reorder'),
  changeScreen('card to move', pressText(/^2\. /)),
  openScreen('/cards/options'),
  openScreen('/cards/files'),
  changeScreen(
    'board preview',
    pickFile('boardFiles.import.action', buildBoardFile),
    waitForRecord('Lunch'),
  ),

  openScreen('/assistant'),
  openDialog('assistant/chat-menu-sheet', 'assistant.menu'),
  openDialog('assistant/attach-sheet', 'assistant.photo.attach'),
  openDialog('assistant/message-sheet', 'assistant.optionsNamed'),
  openScreen('/assistant/call'),
  changeScreen('call started', 'calls.startMuted'),
  openDialog('calls/consent-sheet', 'calls.unmute'),

  openScreen('/more'),
  openScreen('/emotions'),
  openDialog('emotions/intensity-chart', 'insights.intensity.chooseEmotion'),
  openScreen('/emotions/check-in'),
  changeScreen('check-in details', 'emotions.names.anxious', 'emotions.checkIn.addDetails'),
  openScreen('/emotions/suggestions?entryId=anxious'),
  openScreen('/insights'),
  changeScreen('insights of 30 days', pressText(/^30 /), 'insights.showTable'),
  openScreen('/location'),
  openDialog('location/recording-controls', 'location.toggle'),
  openDialog('location/delete-history-button', 'location.deletion.start'),
  openDialog('location/point-views', pressText(/^\d+:\d\d$/)),

  openScreen('/health'),
  openDialog('health/medications/as-needed-row', 'health.dose.record'),
  openDialog('health/late-taken-button', pressLateDose),
  openScreen('/health?tab=appointments'),
  openScreen('/health?tab=log'),
  openScreen('/health/medications/vitamin-d'),
  openDialog('health/medications/supply-section', 'health.supply.refill'),
  openScreen('/health/doses/:eveningDoseId'),
  openDialog('health/taken-button', 'health.dose.takeNow'),
  openDialog('health/doses/dose-actions', 'health.dose.takeAtOtherTime'),
  openScreen('/health/appointments/dentist'),
  openDialog(
    'health/appointments/delete-appointment-button',
    navigateTo('/health/appointments/therapy-0'),
    waitForRecord('Therapy'),
    'health.appointment.delete',
  ),
  openScreen('/health/history'),
  openDialog('health/doses/erase-history-button', 'health.history.erase'),
  openScreen('/health/edit-medication?medicationId=melatonin'),
  openDialog(
    'health/medications/short-gap-sheet',
    fillField('health.medication.numberedTime', '08:30'),
    'health.medication.save',
  ),
  openScreen('/health/edit-appointment?appointmentId=dentist'),
  openScreen('/health/edit-log-entry'),
  openScreen('/health/calendar-files'),
  changeScreen(
    'calendar preview',
    pickFile('calendarFiles.pickFile', buildCalendarFile),
    waitForRecord('Clinic'),
  ),

  openScreen('/profile'),
  openScreen('/profile/edit'),
  openScreen('/profile/plan'),
  openScreen('/profile/message'),
  openScreen('/profile/contacts'),
  openScreen('/profile/contact?id=alex'),

  openScreen('/print'),
  openScreen('/print/appointment-pack'),
  openScreen('/print/cards'),
  openScreen('/print/passport'),
  openScreen('/print/picture-schedule'),

  openScreen('/simple-mode'),
  openDialog('simple-mode/choose-pin-sheet', 'family.simpleMode.start'),
  changeScreen(
    'simple Today',
    'family.simpleMode.start',
    ...PIN_DIGITS,
    ...PIN_DIGITS,
    waitForText('family.simpleMode.unlock'),
  ),
  openDialog('simple-mode/item-tile', pressText('Vitamin D')),
  openDialog('simple-mode/item-tile', pressText('Therapy')),
  openScreen('/emotions/check-in'),
  openScreen('/unlock'),
  openDialog(
    'simple-mode/simple-mode-screen',
    ...PIN_DIGITS,
    waitForText('today.stepByStep'),
    navigateTo('/simple-mode'),
    'family.pin.change',
  ),

  // Last, because quiet mode replaces the theme.
  openScreen('/cards/quiet'),
];
