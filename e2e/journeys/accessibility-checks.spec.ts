import { expect, test } from '@playwright/test';
import { findViolations, injectAxe } from '../support/accessibility/audit';

const FAULTY_PAGE = `<html lang="en"><title>Faults</title>
  <p style="width: 40px; overflow-wrap: break-word">Medicamentos</p>
  <p style="height: 6px; overflow: hidden">Cut off</p>
  <div>Under</div><div style="margin-top: -16px">Over</div>
  <input aria-label="Search" placeholder="Type something here" style="width: 50px; height: 50px">
  <button style="width: 40px; height: 40px">OK</button>
  <div tabindex="0" style="overflow: auto"><p style="width: 900px">Wide</p></div>
  <button style="width: 48px; height: 48px"></button>`;

test('accessibility: the audit reports each kind of violation', async ({ page }) => {
  await page.setContent(FAULTY_PAGE);
  await injectAxe(page);

  expect(await findViolations(page)).toEqual([
    'axe button-name: <button></button>',
    'broken word: Medicamentos',
    'clipped text: "Cut off"',
    'overlapping text: "Under", "Over"',
    'clipped placeholder: Type something here',
    'target under 48 px: "OK"',
    'horizontal overflow: "Wide"',
  ]);
});

test('accessibility: the audit reports a passed text colour on a new background', async ({
  page,
}) => {
  await page.setContent(
    '<html lang="en"><title>Contrast</title><div><p style="color: #444">Words</p></div>',
  );
  await injectAxe(page);
  expect(await findViolations(page)).toEqual([]);

  await page.locator('div').evaluate((element) => (element.style.background = '#333'));

  expect(await findViolations(page)).toEqual(['axe color-contrast: <p>Words</p>']);
});
