import type { Printer } from './types';

const FRAME_ID = 'print-frame';

function loadFrame(html: string): Promise<HTMLIFrameElement> {
  // Not every browser fires `afterprint`, so the previous frame can still be there.
  document.getElementById(FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  frame.id = FRAME_ID;
  frame.tabIndex = -1;
  // Without allow-scripts, nothing in the document can run.
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  frame.ariaHidden = 'true';
  frame.srcdoc = html;
  return new Promise((resolve) => {
    frame.addEventListener('load', () => resolve(frame), { once: true });
    document.body.append(frame);
  });
}

export const printer: Printer = {
  // On the web, expo-print ignores `html` and prints the app's own page.
  async print({ html }) {
    const frame = await loadFrame(html);
    const frameWindow = frame.contentWindow;
    if (!frameWindow) throw new Error('The print frame has no contentWindow');
    const { fonts } = frameWindow.document;
    await Promise.allSettled([...fonts].map((font) => font.load()));
    frameWindow.addEventListener('afterprint', () => setTimeout(() => frame.remove()));
    frameWindow.print();
  },

  createPdf: null,
};
