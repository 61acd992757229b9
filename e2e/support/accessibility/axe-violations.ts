/**
 * Runs in the page, so it references nothing outside itself. Returns one line for each WCAG 2.2 A
 * or AA violation in the topmost dialog, or in the document when no dialog is open.
 */
export async function findAxeViolations() {
  const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
  const CONTRAST_RULE = 'color-contrast';
  const OPTIONS = { selectors: false, elementRef: true, iframes: false, preload: false };

  const { axe } = window;
  const root = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document;

  /** The properties that decide the contrast of an element's text, and the ratio that it needs. */
  function getContrastKey(element) {
    const { color, fontSize, fontWeight } = getComputedStyle(element);
    const parts = [color, fontSize, fontWeight];
    for (let ancestor = element; ancestor; ancestor = ancestor.parentElement) {
      const { backgroundColor, opacity } = getComputedStyle(ancestor);
      if (backgroundColor !== 'rgba(0, 0, 0, 0)') parts.push(`on ${backgroundColor}`);
      if (opacity !== '1') parts.push(`opacity ${opacity}`);
    }
    return [...new Set(parts)].join();
  }

  /** This rule costs twice as much as all the others, so it skips the keys that have passed. */
  async function checkContrast() {
    const passedKeys = (window.passedContrastKeys ??= new Set());
    const hasText = (element) =>
      element.matches('input, textarea') ||
      [...element.childNodes].some(({ nodeType }) => nodeType === Node.TEXT_NODE);
    const elements = [...root.querySelectorAll('body *:not([inert] *)')].filter(
      (element) =>
        hasText(element) && element.checkVisibility() && !passedKeys.has(getContrastKey(element)),
    );
    if (elements.length === 0) return [];

    const { passes, violations } = await axe.run(elements, { ...OPTIONS, runOnly: CONTRAST_RULE });
    for (const { element } of passes.flatMap(({ nodes }) => nodes)) {
      passedKeys.add(getContrastKey(element));
    }
    return violations;
  }

  axe.configure({ noHtml: true });
  const { violations } = await axe.run(root, {
    ...OPTIONS,
    runOnly: WCAG_TAGS,
    // `findLayoutViolations` requires targets of 48 px, where this slow rule requires 24.
    rules: { [CONTRAST_RULE]: { enabled: false }, 'target-size': { enabled: false } },
    reporter: 'no-passes',
  });
  return [...violations, ...(await checkContrast())].flatMap(({ id, nodes }) =>
    nodes.map(({ element }) => {
      const markup = element.outerHTML.replace(/ (class|style)=".*?"/g, '');
      return `axe ${id}: ${markup.slice(0, 200)}`;
    }),
  );
}
