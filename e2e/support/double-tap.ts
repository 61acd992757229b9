const TAP_INTERVAL_MS = 300;

/** Taps one position twice. The page times it, so a slow machine cannot lengthen the interval. */
export async function doubleTap(button) {
  await button.click({ trial: true });
  await button.evaluate(async (element, intervalMs) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    const tapCenter = () => {
      const target = document.elementFromPoint(x + width / 2, y + height / 2);
      target.dispatchEvent(new MouseEvent('click', { bubbles: true }));
    };
    tapCenter();
    await new Promise((resolve) => setTimeout(resolve, intervalMs));
    tapCenter();
  }, TAP_INTERVAL_MS);
}
