import { randomUUID } from 'node:crypto';
import { grantPlan } from '@steady/dev/billing/grant-plan';
import { seedHistory } from '@steady/dev/demo/seed-history';
import { buildRoutineEdits, MORNING, VITAMIN_EDIT } from '@steady/dev/testing/routine-edits';
import { createTestAccount, insertCareLink } from '@steady/dev/testing/test-account';
import { requestLink } from '@steady/dev/testing/test-links';
import { createTestProfile } from '@steady/dev/testing/test-profile';
import { PERMISSIONS } from '@steady/domain/access/permissions';
import { buildOccurrenceId } from '@steady/domain/schedule/occurrence';
import { sendTestAlert } from '../../alerts';
import {
  allowConsoleError,
  changeScreen,
  fillField,
  openDialog,
  openScreen,
  waitForText,
} from '../steps';

function buildDoseConflictEdit(authors, at) {
  const marks = authors.map(({ id }) => ({ authorId: id, status: 'taken', at }));
  return {
    entity: 'doseConflict',
    id: buildOccurrenceId('vitamin-slot', '2027-06-10'),
    data: { medicationId: VITAMIN_EDIT.id, date: '2027-06-10', marks },
  };
}

/** A Family account that has a caregiver, supports two people and manages a profile. */
export async function seedCircleAndFamily(server, preferences) {
  const [account, caregiver, applicant, person, alertSender] = await Promise.all([
    createTestAccount(server, preferences),
    ...['Alex', 'Noa', 'Robin', 'Dani'].map((displayName) =>
      createTestAccount(server, { displayName }),
    ),
  ]);
  await grantPlan(server.context, account.id, 'family');

  const link = await insertCareLink(server, account, caregiver, [...PERMISSIONS]);
  await caregiver.callApi('sendNote', { linkId: link.id, id: randomUUID(), text: 'Home at 6' });
  await caregiver.callApi('writeRecords', {
    ownerId: account.id,
    edits: buildRoutineEdits(MORNING),
  });

  await seedHistory(server.context, person.id, { dayCount: 30, seed: 1 });
  await grantPlan(server.context, person.id, 'premium');
  await insertCareLink(server, person, account, [...PERMISSIONS], { locationGrantedAt: 0 });
  await insertCareLink(server, alertSender, account, ['crisisAlerts']);

  const profile = await createTestProfile(account, preferences);
  await profile.writeEdits([
    VITAMIN_EDIT,
    buildDoseConflictEdit([account, caregiver], server.clock.now()),
  ]);

  return {
    account,
    ids: {
      doseId: buildOccurrenceId('vitamin-d-0', '2027-06-10'),
      profileId: profile.id,
      personId: person.id,
      alertSenderId: alertSender.id,
      linkId: link.id,
      pendingLinkId: await requestLink(account, applicant),
      alertId: (await sendTestAlert(server, alertSender)).id,
    },
  };
}

/** Deletes the profile just before the app pushes its new name, which then stays unsent. */
function deleteProfileBeforeSync({ page, account, ids }) {
  return page.route(
    '**/api/records/sync',
    async (route) => {
      await account.callApi('deleteProfile', {
        ownerId: ids.profileId,
        password: account.credentials.password,
      });
      await route.continue();
    },
    { times: 1 },
  );
}

export const CIRCLE_AND_FAMILY_STEPS = [
  changeScreen('banners', waitForText('family.doseConflict.open')),
  openDialog('family/banners/dose-conflict-banner', 'family.doseConflict.open'),
  openDialog('family/switcher-sheet', 'Sam'),
  openScreen('/alerts/:alertId'),
  changeScreen('alert answered', 'alerts.responses.comingNow'),
  openScreen('/routines/changes'),

  openScreen('/circle'),
  openScreen('/circle/invite'),
  changeScreen('invite code', 'circle.invite.create'),
  openScreen('/circle/join'),
  openScreen('/circle/:linkId'),
  openDialog('circle/unlink-button', 'circle.unlink.action'),
  openScreen('/circle/:linkId/permissions'),
  openDialog('circle/permissions-screen', 'circle.permissions.location.label', 'common.back'),
  openScreen('/notes/:linkId'),

  openScreen('/people/:alertSenderId'),
  openDialog('circle/nickname-controls', 'circle.nickname.choose'),
  openScreen('/people/:personId'),
  openScreen('/people/:personId/emotions'),
  openScreen('/people/:personId/health'),
  openScreen('/people/:personId/health/appointments/dentist'),
  openScreen('/people/:personId/health/doses/:doseId'),
  openScreen('/people/:personId/health/history'),
  openScreen('/people/:personId/health/medications/vitamin-d'),
  openScreen('/people/:personId/insights'),
  openScreen('/people/:personId/location'),
  openScreen('/people/:personId/notes'),
  openScreen('/people/:personId/profile'),
  openScreen('/people/:personId/routines'),
  openScreen('/people/:personId/routines/morning'),
  openScreen('/people/:personId/routines/new'),
  openScreen('/people/:personId/updates'),

  openScreen('/settings/delete-account'),
  openScreen('/settings/notifications'),
  openScreen('/settings/seats'),
  openScreen('/family'),
  openScreen('/family/new'),
  openScreen('/family/:profileId'),
  openDialog('family/password-sheet', 'family.deletion.title'),
  openScreen('/family/:profileId/handover'),
  openScreen('/family/:profileId/edit'),
  allowConsoleError(
    /status of 40[34]/,
    changeScreen(
      'profile ended',
      fillField('family.editor.name', 'Leon'),
      deleteProfileBeforeSync,
      'family.editor.save',
      waitForText('family.ended.review'),
    ),
  ),
  openScreen('/today'),
  openDialog('family/banners/ended-profile-banner', 'family.ended.review'),
];
