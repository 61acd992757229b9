import type { Printer, PrintJob } from '@steady/app/device/printer/types';

const EXTERNAL_RESOURCE = /<img[^>]* src="(?!data:)|src: url\((?!data:)/;

/** Records each job. Like iOS, it cannot load a resource from outside the document. */
export function createFakePrinter() {
  const jobs: PrintJob[] = [];

  function print(job: PrintJob): Promise<void> {
    if (EXTERNAL_RESOURCE.test(job.html)) {
      return Promise.reject(new Error('html refers to a resource that is not a data URI'));
    }
    jobs.push(job);
    return Promise.resolve();
  }

  const printer: Printer = {
    print,
    createPdf: (job) => print(job).then(() => new TextEncoder().encode('%PDF-')),
  };
  return { ...printer, jobs };
}
