import { setTimeout } from 'node:timers/promises';
import pLimit from 'p-limit';
import type { Worker } from 'tesseract.js';
import { assembleText } from './assemble-text';
import { preparePage, renderRotatedPage, type Page } from './prepare-page';
import { findTextAngles } from './text-angles';
import { acquireWorker, releaseWorker } from './worker-pool';

/** Shorter than the server's timeout: a photo that takes this long is unreadable, and a retry cannot succeed. */
const RECOGNITION_TIMEOUT_MS = 15_000;

/** Each worker thread takes a core and over 100 MB. */
const limitConcurrency = pLimit(2);

/** Null after `RECOGNITION_TIMEOUT_MS`, when `worker` is still busy. */
async function recognizePage(worker: Worker, page: Page): Promise<string | null> {
  // `preparePage` has made the text dark, so the slow retry of each line inverted is not needed.
  await worker.setParameters({ tessedit_do_invert: '0' });
  const timeout = setTimeout(RECOGNITION_TIMEOUT_MS, null, { ref: false });
  // An angle does not say which way is up. Most photos are upright, so small rotations go first.
  const rotations = findTextAngles(page)
    .flatMap((angle) => [-angle, 180 - angle])
    .sort((first, second) => Math.abs(first) - Math.abs(second));
  for (const rotation of rotations) {
    const image = await renderRotatedPage(page, rotation);
    const result = await Promise.race([worker.recognize(image, {}, { blocks: true }), timeout]);
    if (!result) return null;
    const lines = (result.data.blocks ?? [])
      .flatMap(({ paragraphs }) => paragraphs)
      .flatMap((paragraph) => paragraph.lines);
    const text = assembleText(lines);
    if (text) return text;
  }
  return '';
}

/** The printed text of an image, or an empty string if none is readable. */
export function recognizeText(bytes: Uint8Array, signal?: AbortSignal): Promise<string> {
  return limitConcurrency(async () => {
    signal?.throwIfAborted();
    const page = await preparePage(bytes);
    const worker = await acquireWorker();
    let text: string | null = null;
    try {
      text = await recognizePage(worker, page);
      return text ?? '';
    } finally {
      // A worker that failed or timed out is not reused.
      if (text === null) await worker.terminate();
      else releaseWorker(worker);
    }
  });
}
