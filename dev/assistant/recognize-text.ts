import { copyFile, mkdtemp, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pLimit from 'p-limit';
import type { Line, Worker } from 'tesseract.js';
import { estimateTextAngle, preparePage, renderRotatedPage, type Page } from './prepare-page';

const LANGUAGE_CODES = ['eng', 'spa'];
/** The angle of the lines does not say which way is up, and a page's edge can pass for a line. */
const ORIENTATIONS = [0, 180, 90, 270];
/** On Tesseract's scale of 0 to 100. Handwriting and upside-down print score below this. */
const MIN_PAGE_CONFIDENCE = 78;
const MIN_LINE_CONFIDENCE = 55;
const PARAGRAPH_GAP_RATIO = 1.5;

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

/** Weighted by length, so specks that are read as short words count for little. */
function getMeanConfidence(lines: Line[]): number {
  const words = lines.flatMap((line) => line.words);
  const characterCount = words.reduce((sum, { text }) => sum + text.length, 0);
  const total = words.reduce((sum, { text, confidence }) => sum + text.length * confidence, 0);
  return total / Math.max(characterCount, 1);
}

/** Puts a blank line wherever the gap between two lines is wider than the smallest one. */
function joinLines(lines: Line[]): string {
  const gaps = lines.map(
    ({ baseline }, index) => baseline.y0 - (lines[index - 1]?.baseline.y0 ?? -Infinity),
  );
  const paragraphGap = Math.min(...gaps) * PARAGRAPH_GAP_RATIO;
  return lines
    .map(({ text }, index) => ((gaps[index] ?? 0) > paragraphGap ? '\n' : '') + trimEdges(text))
    .join('\n')
    .trim();
}

/** A page's edge is read as bars or slashes at the ends of a line. */
function trimEdges(text: string): string {
  return text.replace(/^[\s|\\/]+|[\s|\\/]+$/g, '');
}

async function recognizePage(worker: Worker, page: Page, signal?: AbortSignal): Promise<string> {
  const textAngle = estimateTextAngle(page);
  for (const orientation of ORIENTATIONS) {
    signal?.throwIfAborted();
    const image = await renderRotatedPage(page, orientation - textAngle);
    const { data } = await worker.recognize(image, {}, { blocks: true });
    const lines = (data.blocks ?? [])
      .flatMap(({ paragraphs }) => paragraphs)
      .flatMap((paragraph) => paragraph.lines)
      .filter(({ text }) => /[\p{L}\d]{2}/u.test(text));
    if (getMeanConfidence(lines) >= MIN_PAGE_CONFIDENCE) {
      return joinLines(lines.filter((line) => getMeanConfidence([line]) >= MIN_LINE_CONFIDENCE));
    }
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
      return await recognizePage(worker, page, signal);
    } finally {
      await worker.terminate();
    }
  });
}
