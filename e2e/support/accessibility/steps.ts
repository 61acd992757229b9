import { navigateInApp, waitForScreen } from './navigation';

// A step brings the app into one state, which is then audited. Its `actions` are functions of
// `{ page, t, account, ids }`. A string stands for pressing the control with that translation key.

/** The last control whose name is the text of `key`, or starts with it before a detail. */
function locateControl({ page, t }, key) {
  const [text, placeholder] = t(key, { skipInterpolation: true }).split('{{');
  const prefixes = placeholder ? [text] : [`${text}:`, `${text},`];
  const selectors = [
    `[aria-label=${JSON.stringify(text)}]`,
    ...prefixes.map((prefix) => `[aria-label^=${JSON.stringify(prefix)}]`),
  ];
  return page
    .locator(`:is(button, [tabindex], input, textarea):is(${selectors}):not([inert] *)`)
    .last();
}

export const fillField = (key, text) => (context) => locateControl(context, key).fill(text);

/** `getFile` returns what Playwright's `setFiles` accepts. */
export const pickFile = (key, getFile) => async (context) => {
  const file = await getFile(context);
  const chooser = context.page.waitForEvent('filechooser');
  await locateControl(context, key).click();
  await (await chooser).setFiles(file);
};

export const waitForText =
  (key) =>
  ({ page, t }) =>
    page.getByText(t(key)).last().waitFor();

async function runActions(context, actions) {
  for (const action of actions) {
    await (typeof action === 'string' ? locateControl(context, action).click() : action(context));
  }
}

const formatPath = (path, ids) => path.replace(/:(\w+)/g, (_, name) => ids[name]);

/** Each `:name` in `path` is replaced from `ids`. */
export const navigateTo =
  (path) =>
  ({ page, ids }) =>
    navigateInApp(page, formatPath(path, ids));

/** For a screen that `actions` lead to. */
export function reachScreen(path, ...actions) {
  async function run(context) {
    await runActions(context, actions);
    await waitForScreen(context, { pathname: formatPath(path, context.ids).split('?')[0] });
  }
  return { name: path, path, run };
}

export const openScreen = (path) => reachScreen(path, navigateTo(path));

export function changeScreen(name, ...actions) {
  async function run(context) {
    await runActions(context, actions);
    await waitForScreen(context);
  }
  return { name, run };
}

/** `dialogModule` is the feature module that renders the dialog. The audit closes it afterwards. */
export function openDialog(dialogModule, ...actions) {
  async function run(context) {
    await runActions(context, actions);
    await waitForScreen(context, { selector: '[aria-modal=true]' });
  }
  return { name: dialogModule, dialogModule, run };
}

/** For a step that provokes a failure, which the browser logs. */
export const allowConsoleError = (allowedError, step) => ({ ...step, allowedError });
