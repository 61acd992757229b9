import { grantPlan } from '@steady/dev/billing/grant-plan';
import { installFakeSpeechRecognition } from '@steady/dev/device/browser-speech';
import { createTestAccount } from '@steady/dev/testing/test-account';
import { expect, test } from '../support/fixtures';
import { readUtterances, testWithVoices } from '../support/speech-fixtures';

async function createPremiumAccount(server) {
  const account = await createTestAccount(server);
  await grantPlan(server, account.id, 'premium');
  return account;
}

async function startCallAndSay(page, text) {
  await page.evaluate(installFakeSpeechRecognition);
  await page.getByRole('button', { name: 'Start call' }).click();
  await page.getByRole('button', { name: 'Agree and use the microphone' }).click();
  await page.getByText('Alba is listening.').waitFor();
  await page.evaluate((detail) => dispatchEvent(new CustomEvent('test-speech', { detail })), text);
}

testWithVoices(
  'check 7: the assistant speaks in the Spanish voice that was previewed and selected',
  async ({ server, openApp, speechDispatcher }) => {
    const account = await createPremiumAccount(server);
    const page = await openApp({ account, path: '/assistant/call' });
    await page.getByRole('button', { name: /^Voice: Ash/ }).click();
    await expect(page.getByRole('radio')).toHaveCount(15);
    await page.getByRole('button', { name: 'Preview: Azul' }).click();
    await expect.poll(() => readUtterances(page)).toHaveLength(1);
    await page.getByRole('button', { name: 'Preview: Cielo' }).click();
    await expect.poll(() => readUtterances(page)).toHaveLength(2);

    await page.getByRole('radio', { name: /^Cielo/ }).click();
    await expect(page.getByRole('radio', { name: /^Cielo/ })).toBeChecked();
    await page.getByRole('button', { name: 'Back' }).click();
    await startCallAndSay(page, 'cómo lavo la ropa');
    await page.getByRole('button', { name: 'Send' }).click();

    await expect.poll(() => readUtterances(page)).toHaveLength(4);
    const [otherPreview, preview, greeting, answer] = await readUtterances(page);
    expect(preview.languageTag).toMatch(/^es/);
    expect(preview.voiceName).not.toBe(otherPreview.voiceName);
    expect([greeting.voiceName, answer.voiceName]).toEqual([preview.voiceName, preview.voiceName]);
    expect(answer.text).toContain('ropa');
    await expect(page.getByRole('list', { name: 'Transcript' })).toContainText(answer.text);
    if (speechDispatcher) {
      expect(`${speechDispatcher.findVoiceName('ropa')} espeak-ng`).toBe(preview.voiceName);
    }
  },
);

test('a denied microphone explains how to allow it and offers chat', async ({
  server,
  openApp,
}) => {
  const account = await createPremiumAccount(server);
  const page = await openApp({ account, path: '/assistant/call' });

  await page.getByRole('button', { name: 'Start call' }).click();
  await page.getByRole('button', { name: 'Agree and use the microphone' }).click();

  await expect(page.getByText('Select the icon beside the web address.')).toBeVisible();
  await page.getByRole('button', { name: 'Use chat instead' }).click();
  await expect(page).toHaveURL(/\/assistant$/);
});
