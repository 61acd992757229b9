/** Presses the print button and returns the HTML that the app passes to the browser's print dialog. */
export async function capturePrintedHtml(page) {
  const captured = await page.evaluateHandle(() => ({
    html: new Promise((resolve) => {
      new MutationObserver((mutations) => {
        const frame = mutations
          .flatMap(({ addedNodes }) => [...addedNodes])
          .find((node) => node.srcdoc);
        if (frame) resolve(frame.srcdoc);
      }).observe(document.body, { childList: true });
    }),
  }));
  await page.getByRole('button', { name: 'Print or save as PDF' }).click();
  return captured.evaluate(({ html }) => html);
}

/** Opens `html` outside the app's sandboxed frame, as a phone's web view does. */
export async function openDocument(page, html) {
  const documentPage = await page.context().newPage();
  await documentPage.setContent(html);
  return documentPage;
}

export async function countPdfPages(documentPage, format) {
  const pdf = await documentPage.pdf({ format });
  return pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
}
