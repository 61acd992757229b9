import { loadI18n } from '@steady/app/i18n/i18n';
import { PALETTES } from '@steady/app/ui/theme/palettes';
import { recordPageErrors } from '../support/accessibility/audit';
import { auditSteps } from '../support/accessibility/audit-steps';
import { loadWithTextScale } from '../support/accessibility/browser-text-scale';
import {
  findRouteFile,
  listDialogModules,
  listRouteFiles,
} from '../support/accessibility/source-files';
import { changeScreen, waitForText } from '../support/accessibility/steps';
import {
  CIRCLE_AND_FAMILY_STEPS,
  seedCircleAndFamily,
} from '../support/accessibility/tours/circle-and-family';
import { FIRST_USE_STEPS, seedNewAccount } from '../support/accessibility/tours/first-use';
import { OWN_RECORD_STEPS, seedOwnRecords } from '../support/accessibility/tours/own-records';
import { expect, test } from '../support/fixtures';

const CONFIGURATIONS = [
  { language: 'en', theme: 'light', textScale: 1, viewport: { width: 390, height: 844 } },
  { language: 'es', theme: 'dark', textScale: 2, viewport: { width: 320, height: 640 } },
  {
    language: 'es',
    theme: 'lowColor',
    textScale: 1,
    viewport: { width: 1280, height: 800 },
    skipsDialogs: true,
  },
];
const LOCALES = { en: 'en-GB', es: 'es-ES' };

const SIGNED_IN_TOURS = [
  { name: 'own records', seedAccount: seedOwnRecords, steps: OWN_RECORD_STEPS },
  { name: 'circle and family', seedAccount: seedCircleAndFamily, steps: CIRCLE_AND_FAMILY_STEPS },
];
const ALL_STEPS = [...FIRST_USE_STEPS, ...SIGNED_IN_TOURS.flatMap(({ steps }) => steps)];
const SECOND_TAB_STEPS = [changeScreen('second tab', waitForText('shell.openElsewhere.title'))];

test('accessibility: the tours open every route', () => {
  const routeFiles = listRouteFiles();
  const openedFiles = ALL_STEPS.flatMap(({ path }) =>
    path ? findRouteFile(routeFiles, path) : [],
  );

  expect(new Set(openedFiles)).toEqual(new Set(routeFiles));
});

test('accessibility: the tours open every dialog', () => {
  const openedModules = ALL_STEPS.flatMap(({ dialogModule }) => dialogModule ?? []);

  expect(openedModules.sort()).toEqual(listDialogModules().sort());
});

test('accessibility: the configurations include every theme', () => {
  expect(new Set(CONFIGURATIONS.map(({ theme }) => theme))).toEqual(new Set(Object.keys(PALETTES)));
});

for (const { viewport, skipsDialogs, ...preferences } of CONFIGURATIONS) {
  const { language, theme, textScale } = preferences;
  const { t } = await loadI18n(language);
  const description = `at ${viewport.width} px, ${language}, ${theme}, text scale ${textScale}`;
  const selectSteps = (steps) =>
    steps.filter(({ dialogModule }) => !(skipsDialogs && dialogModule));
  const emulation = { viewport, colorScheme: theme === 'dark' ? 'dark' : 'light' };

  test(`accessibility: first use ${description}`, async ({ server, openApp }) => {
    const { account, ids } = await seedNewAccount(server, { language, theme });
    const page = await openApp({ ...emulation, locale: LOCALES[language], path: 'about:blank' });
    const pageErrors = recordPageErrors(page, server.url);
    // Signed-out screens have no text size setting of their own.
    await loadWithTextScale(page, '/welcome', textScale);

    expect
      .soft(await auditSteps({ page, pageErrors, t, account, ids }, FIRST_USE_STEPS))
      .toEqual([]);

    const secondTab = await page.context().newPage();
    const secondTabErrors = recordPageErrors(secondTab, server.url);
    await loadWithTextScale(secondTab, '/', textScale);

    expect(
      await auditSteps({ page: secondTab, pageErrors: secondTabErrors, t }, SECOND_TAB_STEPS),
    ).toEqual([]);
  });

  for (const { name, seedAccount, steps } of SIGNED_IN_TOURS) {
    test(`accessibility: ${name} ${description}`, async ({ server, openApp }) => {
      const { account, ids } = await seedAccount(server, preferences);
      const page = await openApp({ ...emulation, account });
      const pageErrors = recordPageErrors(page, server.url);
      await page.getByText('Get dressed').first().waitFor();

      expect(await auditSteps({ page, pageErrors, t, account, ids }, selectSteps(steps))).toEqual(
        [],
      );
    });
  }
}
