const MAX_HEIGHT_PX = 3200;

/** Runs in the page. The height of the content that the topmost layer hides by scrolling. */
function measureHiddenHeight() {
  const root = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
  const hiddenHeights = [...root.querySelectorAll('div')]
    .filter((element) => !element.closest('[inert]'))
    .filter((element) => /auto|scroll/.test(getComputedStyle(element).overflowY))
    .map(({ scrollHeight, clientHeight }) => scrollHeight - clientHeight);
  return Math.max(0, ...hiddenHeights);
}

/** Screens scroll inside a fixed frame, where `fullPage` has no effect, so the viewport is extended. */
export async function saveFullScreenshot(page, path) {
  const viewport = page.viewportSize();
  const contentHeight = viewport.height + (await page.evaluate(measureHiddenHeight));
  await page.setViewportSize({ ...viewport, height: Math.min(contentHeight, MAX_HEIGHT_PX) });
  await page.screenshot({ path });
  await page.setViewportSize(viewport);
}
