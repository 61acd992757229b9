/** Half an inch, in points. */
export const PAGE_MARGIN_PT = 36;

export interface PrintJob {
  /** A whole document. Images and fonts must be data URIs: iOS loads no local file into it. */
  html: string;
  /** In points. A browser lets the user choose instead. */
  paperSize: { width: number; height: number };
}

export interface Printer {
  /** Opens the system's print dialog. Cancelling is no error. */
  print: (job: PrintJob) => Promise<void>;
  /** Null in a browser, whose print dialog saves a PDF. */
  createPdf: ((job: PrintJob) => Promise<Uint8Array>) | null;
}
