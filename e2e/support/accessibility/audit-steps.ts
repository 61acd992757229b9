import { join } from 'node:path';
import { findViolations, injectAxe } from './audit';
import { saveFullScreenshot } from './screenshot';

const { SCREENSHOT_DIRECTORY } = process.env;

/** Runs each step and audits its result. Resolves to one line for each violation and page error. */
export async function auditSteps(context, steps) {
  const { page, pageErrors } = context;
  const violations = [];
  await injectAxe(page);
  for (const [index, { name, run, dialogModule, allowedError }] of steps.entries()) {
    await run(context).catch((cause) => {
      throw new Error(`Step "${name}" failed`, { cause });
    });
    const lines = [
      ...(await findViolations(page)),
      ...pageErrors.splice(0).filter((error) => !allowedError?.test(error)),
    ];
    violations.push(...new Set(lines.map((line) => `${name}: ${line}`)));
    if (SCREENSHOT_DIRECTORY) {
      const fileName = `${page.viewportSize().width} ${name} ${index}`.replace(/\W+/g, '-');
      await saveFullScreenshot(page, join(SCREENSHOT_DIRECTORY, `${fileName}.png`));
    }
    if (dialogModule) {
      await page.keyboard.press('Escape');
      await page.locator('[aria-modal=true]').waitFor({ state: 'detached' });
    }
  }
  return violations;
}
