import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { PAGE_MARGIN_PT, type Printer, type PrintJob } from './types';

/** Only iOS reads these. Android reads the document's `@page` rule. */
const MARGINS = {
  top: PAGE_MARGIN_PT,
  right: PAGE_MARGIN_PT,
  bottom: PAGE_MARGIN_PT,
  left: PAGE_MARGIN_PT,
};

function toPrintOptions({ html, paperSize }: PrintJob) {
  return { html, ...paperSize, margins: MARGINS };
}

/** iOS rejects when the user closes the dialog. */
function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

export const printer: Printer = {
  async print(job) {
    try {
      await printAsync(toPrintOptions(job));
    } catch (error) {
      if (!isCancellation(error)) throw error;
    }
  },

  async createPdf(job) {
    const file = new File((await printToFileAsync(toPrintOptions(job))).uri);
    try {
      return await file.bytes();
    } finally {
      file.delete();
    }
  },
};
