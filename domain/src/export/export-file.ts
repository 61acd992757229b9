import * as z from 'zod';
import { decodeText } from '../formats/decode-text';
import { isZip, readZip, writeZip, ZipError } from '../formats/zip';
import { IMAGE_EXTENSIONS, type ImageFile } from '../images/image-data';
import { foldText } from '../fold-text';
import type { Pausable } from '../time/pausable';
import { buildCsvRows } from './csv-rows';
import {
  EXPORT_FORMAT,
  EXPORT_VERSION,
  exportDocumentSchema,
  ExportFileError,
  MAX_EXPORT_FILE_BYTES,
  type ExportDocument,
} from './export-document';
import { writeCsv } from './write-csv';

// A file that was unpacked and zipped again has its entries inside one more directory.
const DOCUMENT_PATH = /(^|[\\/])steady\.json$/;
const IMAGE_PATH = /(?:^|[\\/])images[\\/]([\w.:-]+)\.\w+$/;
const MAX_ENTRY_COUNT = 60_000;

const headerSchema = z.object({ format: z.literal(EXPORT_FORMAT), version: z.int() });

export interface ExportFile {
  document: ExportDocument;
  imageFiles: Map<string, { bytes: Uint8Array }>;
}

export function* writeExportFile(
  document: ExportDocument,
  imageFiles: Map<string, ImageFile>,
  usesDecimalComma: boolean,
): Pausable<Uint8Array> {
  const files = new Map<string, Uint8Array | string>([['steady.json', JSON.stringify(document)]]);
  yield;
  for (const [index, { name, records }] of document.people.entries()) {
    const directory = `${index + 1}-${foldText(name).replace(/[^a-z\d]+/g, '-')}`;
    for (const [entity, rows] of yield* buildCsvRows(records)) {
      files.set(`csv/${directory}/${entity}.csv`, yield* writeCsv(rows, usesDecimalComma));
    }
  }
  for (const [id, { mimeType, bytes }] of imageFiles) {
    files.set(`images/${id}.${IMAGE_EXTENSIONS[mimeType]}`, bytes);
  }
  return yield* writeZip(files);
}

function* parseExportFile(bytes: Uint8Array): Pausable<ExportFile> {
  const entries = yield* readZip(bytes, {
    maxEntryCount: MAX_ENTRY_COUNT,
    maxUnpackedBytes: MAX_EXPORT_FILE_BYTES,
    isIncluded: (path) => DOCUMENT_PATH.test(path) || IMAGE_PATH.test(path),
  });
  yield;
  const imageFiles: ExportFile['imageFiles'] = new Map();
  let json: unknown;
  for (const [path, entryBytes] of entries) {
    const imageId = IMAGE_PATH.exec(path)?.[1];
    if (imageId) imageFiles.set(imageId, { bytes: entryBytes });
    else json = JSON.parse(decodeText(entryBytes));
  }
  yield;

  const header = headerSchema.safeParse(json);
  if (!header.success) throw new ExportFileError('notAnExport');
  if (header.data.version > EXPORT_VERSION) throw new ExportFileError('newerVersion');
  return { document: exportDocumentSchema.parse(json), imageFiles };
}

/** Throws only `ExportFileError`. */
export function* readExportFile(bytes: Uint8Array): Pausable<ExportFile> {
  if (!isZip(bytes)) throw new ExportFileError('notAnExport');
  try {
    return yield* parseExportFile(bytes);
  } catch (error) {
    if (error instanceof ExportFileError) throw error;
    throw new ExportFileError(error instanceof ZipError ? error.code : 'damaged', error);
  }
}
