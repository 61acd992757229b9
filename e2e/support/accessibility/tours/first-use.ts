import { createTestAccount } from '@steady/dev/testing/test-account';
import { createTestAccounts, linkAccounts, requestLink } from '@steady/dev/testing/test-links';
import { FREE_DAILY_MESSAGE_COUNT } from '@steady/domain/assistant/quota';
import { chatQuotasTable } from '@steady/server/assistant/tables';
import {
  allowConsoleError,
  changeScreen,
  fillField,
  navigateTo,
  openDialog,
  openScreen,
  pickFile,
  reachScreen,
  waitForText,
} from '../steps';

/** A free account with no records, at its limits of caregivers and of messages. */
export async function seedNewAccount(server, preferences) {
  const account = await createTestAccount(server, { ...preferences, setupComplete: false });
  const [caregiver, applicant] = await createTestAccounts(server, 2);
  const pendingLinkId = await requestLink(account, applicant);
  await linkAccounts(account, caregiver);
  await server.store.put(chatQuotasTable, [
    { ownerId: account.id, date: '2027-06-10', usedCount: FREE_DAILY_MESSAGE_COUNT },
  ]);
  return { account, ids: { pendingLinkId } };
}

/** Makes the next assignment of the document's language throw, which happens above the navigator. */
function injectAppCrash({ page }) {
  return page.evaluate(() => {
    Object.defineProperty(document.documentElement, 'lang', {
      configurable: true,
      set() {
        delete document.documentElement.lang;
        throw new Error('Injected crash');
      },
    });
  });
}

const fillEmail = (context) =>
  fillField('accounts.email', context.account.credentials.email)(context);
const fillPassword = (context) =>
  fillField('accounts.password', context.account.credentials.password)(context);

async function downloadExport({ page, t }) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: t('dataRights.export.action') }).click();
  return (await download).path();
}

/** Makes the next screen throw when it focuses its heading. */
function injectScreenCrash({ page }) {
  return page.evaluate(() => {
    HTMLHeadingElement.prototype.focus = () => {
      delete HTMLHeadingElement.prototype.focus;
      throw new Error('Injected crash');
    };
  });
}

export const FIRST_USE_STEPS = [
  openScreen('/welcome'),
  openScreen('/crisis'),
  openScreen('/about-me'),
  openScreen('/sign-up'),
  changeScreen('sign-up errors', 'accounts.signUp'),
  openScreen('/reset-password'),
  changeScreen('reset code', fillEmail, 'accounts.sendCode'),
  openScreen('/take-over'),
  openScreen('/+not-found'),
  openScreen('/sign-in'),
  allowConsoleError(
    /Injected crash/,
    changeScreen(
      'app crashed',
      fillEmail,
      fillPassword,
      injectAppCrash,
      'accounts.signIn',
      waitForText('shell.appCrashed.title'),
    ),
  ),

  reachScreen('/setup', 'common.retry', waitForText('settings.setup.changeLater')),
  changeScreen('setup display', 'settings.setup.next'),
  changeScreen('setup senses', 'settings.setup.next'),
  changeScreen('setup communication', 'settings.setup.next'),
  changeScreen('empty Today', 'settings.setup.finish', waitForText('circle.request.later')),

  openScreen('/circle/:pendingLinkId'),
  allowConsoleError(/status of 4/, openDialog('circle/request-form', 'circle.request.accept')),
  openScreen('/assistant'),
  allowConsoleError(
    /status of 402/,
    openDialog(
      'plans/upgrade-sheet',
      fillField('assistant.messageLabel', 'Hello'),
      'assistant.send',
    ),
  ),
  openScreen('/profile/strategies'),

  openScreen('/settings'),
  openDialog('settings/name-sheet', 'accounts.name'),
  openDialog('accounts/sign-out-sheet', 'accounts.signOut.action'),
  openScreen('/settings/account'),
  openScreen('/settings/appearance'),
  openScreen('/settings/data'),
  openDialog('data-rights/restore-sheet', pickFile('dataRights.restore.pick', downloadExport)),
  openScreen('/settings/password'),
  openScreen('/settings/preferences'),
  openScreen('/settings/voice'),
  openScreen('/settings/subscription'),
  openDialog('plans/purchase-button', 'plans.choose'),
  openScreen('/sync'),
  allowConsoleError(
    /Injected crash/,
    changeScreen(
      'screen crashed',
      injectScreenCrash,
      navigateTo('/settings'),
      waitForText('shell.crashed.title'),
    ),
  ),
];
