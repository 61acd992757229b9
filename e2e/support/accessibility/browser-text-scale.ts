const DEFAULT_FONT_SIZE = 16;

/** Changes the browser's font size setting, then loads `path`. */
export async function loadWithTextScale(page, path, textScale) {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.setFontSizes', {
    fontSizes: { standard: DEFAULT_FONT_SIZE * textScale },
  });
  await page.goto(path);
  await page.getByRole('heading').first().waitFor();
}
