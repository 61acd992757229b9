import { join } from 'node:path';
import { loadI18n } from '@steady/app/i18n/i18n';
import { findViolations, recordPageErrors } from '../support/accessibility/audit';
import { openVisit } from '../support/accessibility/navigation';
import { findRouteFile, listRouteFiles } from '../support/accessibility/route-files';
import { seedAccount } from '../support/accessibility/seed';
import { SIGNED_IN_VISITS, SIGNED_OUT_VISITS } from '../support/accessibility/visits';
import { expect, signIn, test } from '../support/fixtures';

const CONFIGURATIONS = [
  { language: 'en', theme: 'light', textScale: 1, viewport: { width: 390, height: 844 } },
  { language: 'es', theme: 'dark', textScale: 2, viewport: { width: 320, height: 640 } },
  { language: 'es', theme: 'lowColor', textScale: 1, viewport: { width: 1280, height: 800 } },
];
const LOCALES = { en: 'en-GB', es: 'es-ES' };
const AUDIT_TIMEOUT_MS = 600_000;
const { SCREENSHOT_DIRECTORY } = process.env;

test('accessibility: the visits cover every route file', () => {
  const routeFiles = listRouteFiles();
  const visitedFiles = [...SIGNED_OUT_VISITS, ...SIGNED_IN_VISITS].map(({ path }) =>
    findRouteFile(routeFiles, path),
  );

  expect([...new Set(visitedFiles)].sort()).toEqual(routeFiles.sort());
});

for (const { viewport, ...preferences } of CONFIGURATIONS) {
  const { language, theme, textScale } = preferences;

  test(`accessibility: every screen at ${viewport.width} px, ${language}, ${theme}, text scale ${textScale}`, async ({
    server,
    openApp,
  }) => {
    test.setTimeout(AUDIT_TIMEOUT_MS);
    const { t } = await loadI18n(language);
    const { account, ids } = await seedAccount(server, { ...preferences, setupComplete: false });
    const page = await openApp({
      path: '/welcome',
      viewport,
      locale: LOCALES[language],
      colorScheme: theme === 'dark' ? 'dark' : 'light',
    });
    const pageErrors = recordPageErrors(page, server.url);
    const violations = [];

    async function auditVisits(visits) {
      for (const visit of visits) {
        const visitName = [visit.path, ...visit.buttonKeys].join(' ');
        await test.step(visitName, () => openVisit(page, visit, { t, ids }));
        const lines = [...(await findViolations(page)), ...pageErrors.splice(0)];
        violations.push(...new Set(lines.map((line) => `${visitName}: ${line}`)));
        if (SCREENSHOT_DIRECTORY) {
          const fileName = `${viewport.width}${visitName.replace(/\W+/g, '-')}.png`;
          await page.screenshot({ path: join(SCREENSHOT_DIRECTORY, fileName) });
        }
      }
    }

    await auditVisits(SIGNED_OUT_VISITS);
    await signIn(page, account);
    await expect(page).toHaveURL('/setup');
    await auditVisits(SIGNED_IN_VISITS);

    expect(violations).toEqual([]);
  });
}
