import { createTestAccount } from '@steady/dev/testing/test-account';
import { addCaregiver, listInboxTitles, listNotificationEmails } from '../support/alerts';
import { reloadApp } from '../support/app-activity';
import { expect, goOffline, readNotifications, test } from '../support/fixtures';
import { tapNotification } from '../support/tap-notification';

const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

test('check 9: an alert reaches both permitted caregivers, each in their language', async ({
  server,
  openApp,
}) => {
  const sam = await createTestAccount(server);
  const ana = await addCaregiver(server, sam, ['crisisAlerts']);
  const luis = await addCaregiver(server, sam, ['crisisAlerts'], {
    displayName: 'Luis',
    language: 'es',
  });
  const receivers = [
    { account: ana, page: await openApp({ account: ana }), title: 'Sam needs help' },
    { account: luis, page: await openApp({ account: luis }), title: 'Sam necesita ayuda' },
  ];
  const samPage = await openApp({ account: sam });

  await pressButton(samPage, 'Get help');
  await pressButton(samPage, 'Alert my caregivers');

  for (const { account, page, title } of receivers) {
    await expect.poll(() => readNotifications(page)).toMatchObject([{ title }]);
    expect(await listNotificationEmails(server, account)).toMatchObject([{ subject: title }]);
  }
});

test('an alert goes from sent to seen, answered and ended, live on both screens', async ({
  server,
  openApp,
}) => {
  const sam = await createTestAccount(server);
  await sam.writeEdits([{ entity: 'profile', id: 'self', data: { whatHelps: ['Speak softly'] } }]);
  const anaPage = await openApp({
    account: await addCaregiver(server, sam, ['crisisAlerts', 'supportDetails']),
  });
  const samPage = await openApp({ account: sam, path: '/crisis' });
  const anaRow = samPage.getByRole('listitem').filter({ hasText: 'Ana' });

  await pressButton(samPage, 'Alert my caregivers');
  await expect(anaRow).toContainText('Sent');
  await tapNotification(anaPage, 'Sam needs help');
  await expect(anaPage.getByText('Speak softly')).toBeVisible();
  await expect(anaRow).toContainText('Seen');

  await samPage.getByRole('radio', { name: 'Come here' }).click();
  await expect(anaPage.getByText('Come here', { exact: true })).toBeVisible();
  await pressButton(anaPage, 'Coming in 10 minutes');
  await expect(anaRow).toContainText('Coming in 10 minutes');

  await pressButton(samPage, "I'm OK now");
  await expect(anaPage.getByRole('heading', { name: 'Sam is OK now' })).toBeVisible();
});

test('an alert pressed offline survives a reload and goes on reconnection', async ({
  server,
  openApp,
}) => {
  const sam = await createTestAccount(server);
  const ana = await addCaregiver(server, sam, ['crisisAlerts']);
  const page = await openApp({ account: sam, path: '/crisis' });
  await goOffline(page);

  await pressButton(page, 'Alert my caregivers');
  await expect(page.getByText("You're offline. It will go when you connect.")).toBeVisible();
  await reloadApp(page);
  await expect(page.getByText('Your alert is not sent yet')).toBeVisible();
  await page.context().setOffline(false);

  await expect(page.getByText('Your alert is sent')).toBeVisible();
  expect(await listInboxTitles(ana)).toEqual(['Sam needs help']);
});
