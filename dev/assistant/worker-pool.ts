import { copyFile, mkdtemp, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Worker } from 'tesseract.js';

const LANGUAGE_CODES = ['eng', 'spa'];
/** An idle worker thread holds its memory and keeps the process alive. */
const IDLE_TIMEOUT_MS = 5_000;

const idleTimers = new Map<Worker, NodeJS.Timeout>();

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

/** An idle OCR worker, or a new one. Pass it to `releaseWorker` or terminate it. */
export async function acquireWorker(): Promise<Worker> {
  const [worker] = idleTimers.keys();
  if (!worker) return startWorker();
  clearTimeout(idleTimers.get(worker));
  idleTimers.delete(worker);
  return worker;
}

/** Terminates `worker` unless it is acquired again within `IDLE_TIMEOUT_MS`. */
export function releaseWorker(worker: Worker): void {
  const timer = setTimeout(() => {
    idleTimers.delete(worker);
    void worker.terminate();
  }, IDLE_TIMEOUT_MS);
  idleTimers.set(worker, timer);
}
