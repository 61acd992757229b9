import Papa from 'papaparse';
import { splitIntoBatches } from '../split-into-batches';
import { mapPausably, type Pausable } from '../time/pausable';

const ROWS_PER_BATCH = 500;
const BYTE_ORDER_MARK = '\ufeff';
/** Text that a spreadsheet would evaluate. A plain negative number is not one. */
const FORMULA = /^(?!-\d+([.,]\d+)?$)(\s*[=+\-@＝＋－＠]|[\t\r])/;

export type CsvRow = Record<string, unknown>;

function formatCell(value: unknown, usesDecimalComma: boolean): string {
  if (value === null || value === undefined) return '';
  if (typeof value === 'string') return value;
  if (typeof value === 'number') return String(value).replace('.', usesDecimalComma ? ',' : '.');
  if (Array.isArray(value) && value.every((item) => typeof item !== 'object'))
    return value.join(', ');
  return JSON.stringify(value);
}

/**
 * Excel reads UTF-8 only after a byte-order mark, and splits on semicolons wherever the decimal
 * separator is a comma.
 */
export function* writeCsv(rows: CsvRow[], usesDecimalComma: boolean): Pausable<string> {
  const fields = [...new Set(rows.flatMap((row) => Object.keys(row)))];
  const cells = yield* mapPausably(rows, (row) =>
    fields.map((field) => formatCell(row[field], usesDecimalComma)),
  );
  const options = {
    delimiter: usesDecimalComma ? ';' : ',',
    quotes: true,
    escapeFormulae: FORMULA,
  };
  const parts = yield* mapPausably(splitIntoBatches([fields, ...cells], ROWS_PER_BATCH), (batch) =>
    Papa.unparse(batch, options),
  );
  return BYTE_ORDER_MARK + parts.join('\r\n');
}
