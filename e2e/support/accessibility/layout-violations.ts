/**
 * Runs in the page, so it references nothing outside itself. Returns one line for each layout
 * violation in the topmost dialog, or in the document when no dialog is open.
 */
export function findLayoutViolations() {
  const MIN_TARGET_PX = 48;
  const TOLERANCE_PX = 1;
  const TARGET_SELECTOR =
    'a[href], button, input, select, textarea, [role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch]';
  // A line may break after a hyphen or a slash.
  const WORD_PATTERN = /[^\s\-–/]+/g;

  const root = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
  const elements = [...root.querySelectorAll('*')].filter(
    (element) =>
      !element.closest('[inert]') &&
      element.checkVisibility({ opacityProperty: true, visibilityProperty: true }),
  );
  const describeNode = (node) => JSON.stringify((node.ariaLabel ?? node.textContent).slice(0, 60));
  const isScrollable = (element) => /auto|scroll/.test(getComputedStyle(element).overflowY);

  function getTextRects(node, start = 0, end = node.length) {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  }

  function measureText(node) {
    const ancestors = [];
    for (let parent = node.parentElement; parent; parent = parent.parentElement) {
      ancestors.push(parent);
      if (isScrollable(parent)) break;
    }
    const words = [...node.data.matchAll(WORD_PATTERN)].map(({ 0: word, index }) => ({
      word,
      rects: getTextRects(node, index, index + word.length),
    }));
    return { node, ancestors, words, rects: words.flatMap(({ rects }) => rects) };
  }

  function isClippedBy(container, rects) {
    const isBoundary =
      getComputedStyle(container).overflow !== 'visible' || container.matches(TARGET_SELECTOR);
    if (!isBoundary) return false;
    const box = container.getBoundingClientRect();
    const clipsVertically = !isScrollable(container);
    return rects.some(
      (rect) =>
        Math.max(box.left - rect.left, rect.right - box.right) > TOLERANCE_PX ||
        (clipsVertically && Math.max(box.top - rect.top, rect.bottom - box.bottom) > TOLERANCE_PX),
    );
  }

  function areRectsOverlapping(first, second) {
    const width = Math.min(first.right, second.right) - Math.max(first.left, second.left);
    const height = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
    // A text rect includes blank space above and below its glyphs.
    return width > TOLERANCE_PX && height > Math.min(first.height, second.height) / 4;
  }

  function areTextsOverlapping(first, second) {
    const isSameScrollContainer = first.ancestors.at(-1) === second.ancestors.at(-1);
    return (
      isSameScrollContainer &&
      first.rects.some((rect) => second.rects.some((other) => areRectsOverlapping(rect, other)))
    );
  }

  function isPlaceholderClipped(input) {
    const { font, paddingLeft, paddingRight } = getComputedStyle(input);
    const context = new OffscreenCanvas(1, 1).getContext('2d');
    context.font = font;
    const contentWidth = input.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
    return context.measureText(input.placeholder).width > contentWidth + TOLERANCE_PX;
  }

  function isSmallTarget(element) {
    const { width, height } = element.getBoundingClientRect();
    return Math.round(Math.min(width, height)) < MIN_TARGET_PX;
  }

  function hasHorizontalOverflow(element) {
    return (
      element.scrollWidth > element.clientWidth + TOLERANCE_PX &&
      (element === document.body || /auto|scroll/.test(getComputedStyle(element).overflow))
    );
  }

  const texts = elements
    .filter((element) => !element.matches('textarea'))
    .flatMap((element) => [...element.childNodes])
    .filter((node) => node.nodeType === Node.TEXT_NODE && node.data.trim())
    .map(measureText);

  return [
    ...texts
      .flatMap(({ words }) => words)
      // An email address can be wider than the screen.
      .filter(({ word, rects }) => !word.includes('@') && rects.at(-1)?.top > rects[0]?.top)
      .map(({ word }) => `broken word: ${word}`),
    ...texts
      .filter(({ ancestors, rects }) => ancestors.some((ancestor) => isClippedBy(ancestor, rects)))
      .map(({ node }) => `clipped text: ${describeNode(node)}`),
    ...texts.flatMap((text, index) =>
      texts
        .slice(index + 1)
        .filter((other) => areTextsOverlapping(text, other))
        .map(({ node }) => `overlapping text: ${describeNode(text.node)}, ${describeNode(node)}`),
    ),
    ...elements
      .filter((element) => element.matches('input[placeholder]') && isPlaceholderClipped(element))
      .map(({ placeholder }) => `clipped placeholder: ${placeholder}`),
    ...elements
      .filter((element) => element.matches(TARGET_SELECTOR) && isSmallTarget(element))
      .map((element) => `target under ${MIN_TARGET_PX} px: ${describeNode(element)}`),
    ...[document.body, ...elements]
      .filter(hasHorizontalOverflow)
      .map((element) => `horizontal overflow: ${describeNode(element)}`),
  ];
}
