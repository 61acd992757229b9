import { expect } from '../fixtures';

const MAX_TAB_COUNT = 60;

/** Presses Tab until `target` has the focus. Throws if it is not in the tab order. */
async function focusByTabKey(target) {
  await expect(target).toBeVisible();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount++) {
    if (await target.evaluate((element) => element === document.activeElement)) return;
    await target.page().keyboard.press('Tab');
  }
  throw new Error(`${target} is not focused after ${MAX_TAB_COUNT} Tab presses`);
}

export async function activateByKeyboard(target, key = 'Enter') {
  await focusByTabKey(target);
  await target.page().keyboard.press(key);
}

export async function typeByKeyboard(target, text) {
  await activateByKeyboard(target, 'ControlOrMeta+A');
  await target.page().keyboard.type(text);
}
