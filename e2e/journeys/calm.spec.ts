import { createTestAccount } from '@steady/dev/testing/test-account';
import { reloadApp } from '../support/app-activity';
import { expect, test } from '../support/fixtures';

test('offline: breathing with no account ends in a rating that Calm stores', async ({
  openApp,
}) => {
  const page = await openApp({ path: '/calm', offline: true });
  await page.getByRole('button', { name: /^Paced breathing/ }).click();
  await page.getByRole('radio', { name: '4', exact: true }).click();
  await page.getByRole('button', { name: 'Start' }).click();
  await expect(page.getByRole('heading', { name: 'breath 1 of 4' })).toBeVisible();

  await page.clock.fastForward('00:40');
  await page.getByRole('button', { name: '4 · Good' }).click();

  await expect(page.getByText('You felt good afterwards 1 of 1 time.')).toBeVisible();
});

test('offline: any sense of grounding can be skipped, and so can the rating', async ({
  server,
  openApp,
}) => {
  const account = await createTestAccount(server);
  const page = await openApp({ account, path: '/calm', offline: true });
  await page.getByRole('button', { name: /^5-4-3-2-1 grounding/ }).click();

  for (const sense of ['see', 'touch', 'hear', 'smell', 'taste']) {
    await expect(page.getByText(`you can ${sense}`)).toBeVisible();
    await page.getByRole('button', { name: 'Skip this sense' }).click();
  }
  await page.getByRole('button', { name: 'Skip this question' }).click();

  await expect(page.getByRole('heading', { name: 'My strategies' })).toBeVisible();
});

test('offline: the timer counts through a locked screen and a restart, and finishes once', async ({
  openApp,
}) => {
  const page = await openApp({ path: '/calm', offline: true });
  await page.getByRole('button', { name: /^Sound-off timer/ }).click();
  await page.getByRole('radio', { name: '10 minutes' }).click();
  await page.clock.setFixedTime('2027-06-10T08:00:00Z');
  await page.getByRole('button', { name: 'Start' }).click();

  await page.clock.setFixedTime('2027-06-10T08:04:00Z');
  await expect(page.getByRole('timer')).toHaveText('6:00');
  await reloadApp(page, '/calm');
  await page.clock.setFixedTime('2027-06-10T08:15:00Z');
  await page.getByRole('button', { name: /^Sound-off timer/ }).click();
  await page.getByRole('button', { name: '5 · Very good' }).click();

  await expect(page.getByText('You felt good afterwards 1 of 1 time.')).toBeVisible();
  await page.getByRole('button', { name: /^Sound-off timer/ }).click();
  await expect(page.getByRole('button', { name: 'Start' })).toBeVisible();
});

test('with reduced motion, the breathing circle moves in steps', async ({ openApp }) => {
  const page = await openApp({ path: '/calm/breathing', reducedMotion: 'reduce' });
  await page.getByRole('button', { name: 'Start' }).waitFor();
  await page.clock.setFixedTime('2027-06-10T08:00:00Z');
  await page.getByRole('button', { name: 'Start' }).click();
  const readCircleStyle = () => page.locator('[style*="scale("]').getAttribute('style');
  const firstStyle = await readCircleStyle();

  await page.clock.runFor(500);
  expect(await readCircleStyle()).toBe(firstStyle);

  await page.clock.setFixedTime('2027-06-10T08:00:01Z');
  await expect.poll(readCircleStyle).not.toBe(firstStyle);
});
