import * as z from 'zod';
import { serverDataSchema } from '../api/accounts';
import { idSchema } from '../fields';
import { syncRecordSchema } from '../records/record';

export const EXPORT_FORMAT = 'steady-export';
export const EXPORT_VERSION = 1;
export const MAX_EXPORT_FILE_BYTES = 512 * 2 ** 20;

const exportedPersonSchema = z.object({
  id: idSchema,
  name: z.string(),
  records: z.array(syncRecordSchema.omit({ sortKey: true })),
});
export type ExportedPerson = z.infer<typeof exportedPersonSchema>;

export const exportDocumentSchema = z.object({
  format: z.literal(EXPORT_FORMAT),
  version: z.literal(EXPORT_VERSION),
  exportedAt: z.iso.datetime(),
  /** The account first, then its managed profiles. */
  people: z.array(exportedPersonSchema).min(1),
  /** Rows that only the server holds, by table. Null offline. They are never restored. */
  serverData: serverDataSchema.nullable(),
});
export type ExportDocument = z.infer<typeof exportDocumentSchema>;

export class ExportFileError extends Error {
  override name = 'ExportFileError';
  readonly reason: 'notAnExport' | 'newerVersion' | 'damaged' | 'tooLarge';

  constructor(reason: ExportFileError['reason'], cause?: unknown) {
    super(`Export file was refused with reason ${reason}`, { cause });
    this.reason = reason;
  }
}
