import { randomUUID } from 'node:crypto';
import { grantPlan } from '@steady/dev/billing/grant-plan';
import { seedHistory } from '@steady/dev/demo/seed-history';
import { createTestAccount, insertCareLink } from '@steady/dev/testing/test-account';
import { createTestProfile } from '@steady/dev/testing/test-profile';
import { PERMISSIONS } from '@steady/domain/access/permissions';
import { buildOccurrenceId } from '@steady/domain/schedule/occurrence';
import { sendTestAlert } from '../alerts';
import { buildCheckInEdit } from '../insight-records';
import { requestLink } from '../links';

const TASK_EDIT = {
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
};

/** An account with `preferences` and a history, which both has caregivers and supports others. */
export async function seedAccount(server, preferences) {
  const [account, caregiver, applicant, person, alertSender] = await Promise.all([
    createTestAccount(server, preferences),
    ...['Alex', 'Noa', 'Robin', 'Dani'].map((displayName) =>
      createTestAccount(server, { displayName }),
    ),
  ]);

  await seedHistory(server.context, account.id, { dayCount: 30, seed: 1 });
  await seedHistory(server.context, person.id, { dayCount: 30, seed: 1 });
  await grantPlan(server.context, account.id, 'family');
  await grantPlan(server.context, person.id, 'premium');
  await account.writeEdits([
    TASK_EDIT,
    { ...buildCheckInEdit('2027-06-09T20:00Z', 'anxious', 4), id: 'anxious' },
  ]);
  const link = await insertCareLink(server, account, caregiver, [...PERMISSIONS]);
  await caregiver.callApi('sendNote', { linkId: link.id, id: randomUUID(), text: 'Home at 6' });
  await insertCareLink(server, person, account, [...PERMISSIONS], { locationGrantedAt: 0 });
  await insertCareLink(server, alertSender, account, ['crisisAlerts']);

  return {
    account,
    ids: {
      doseId: buildOccurrenceId('vitamin-d-0', '2027-06-10'),
      profileId: (await createTestProfile(account, preferences)).id,
      personId: person.id,
      alertSenderId: alertSender.id,
      linkId: link.id,
      pendingLinkId: await requestLink(account, applicant),
      alertId: (await sendTestAlert(server, alertSender)).id,
    },
  };
}
