import { copyFile, mkdtemp, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import pLimit from 'p-limit';
import type { Worker } from 'tesseract.js';
import { assembleText } from './assemble-text';
import { preparePage, renderRotatedPage, type Page } from './prepare-page';
import { findTextAngles } from './text-angles';

const LANGUAGE_CODES = ['eng', 'spa'];
/** Shorter than the server's timeout: a photo that takes this long is unreadable, and a retry cannot succeed. */
const RECOGNITION_TIMEOUT_MS = 15_000;

/** Each worker thread takes a core and over 100 MB. */
const limitConcurrency = pLimit(2);

/** tesseract.js reads every language from one directory, and npm installs each in its own. */
async function startWorker(): Promise<Worker> {
  const { createWorker, OEM } = await import('tesseract.js');
  const { resolve } = createRequire(import.meta.url);
  const langPath = await mkdtemp(join(tmpdir(), 'steady-ocr-'));
  try {
    for (const code of LANGUAGE_CODES) {
      const fileName = `${code}.traineddata.gz`;
      const source = resolve(`@tesseract.js-data/${code}/4.0.0_best_int/${fileName}`);
      await copyFile(source, join(langPath, fileName));
    }
    return await createWorker(LANGUAGE_CODES, OEM.LSTM_ONLY, {
      langPath,
      cacheMethod: 'none',
      // A failed job rejects its promise. With no handler it also throws an uncaught exception.
      errorHandler: () => undefined,
    });
  } finally {
    await rm(langPath, { recursive: true });
  }
}

async function recognizePage(worker: Worker, page: Page): Promise<string> {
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
    if (!result) break;
    const lines = (result.data.blocks ?? [])
      .flatMap(({ paragraphs }) => paragraphs)
      .flatMap((paragraph) => paragraph.lines);
    const text = assembleText(lines);
    if (text) return text;
  }
  return '';
}

/**
 * The printed text of an image, or an empty string if none is readable. Each call has a worker
 * thread of its own, so nothing runs before the first photo or keeps the process alive after it.
 */
export function recognizeText(bytes: Uint8Array, signal?: AbortSignal): Promise<string> {
  return limitConcurrency(async () => {
    signal?.throwIfAborted();
    const page = await preparePage(bytes);
    const worker = await startWorker();
    try {
      return await recognizePage(worker, page);
    } finally {
      await worker.terminate();
    }
  });
}
