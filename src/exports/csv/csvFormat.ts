import { unparse } from 'papaparse';

import type { Timestamp } from '../../../domain/documents';
import type { ExportLocale } from '../exportLocale';
import { escapeSpreadsheetText } from './spreadsheetText';

// Excel splits a UTF-16LE file on tabs under any regional settings, but a UTF-8 file only on the
// region's list separator. docs/exports.md describes the format.

export const DECIMAL_SEPARATORS = ['.', ','] as const;
export type DecimalSeparator = (typeof DECIMAL_SEPARATORS)[number];

/** A string is kept as text. `isoDate` is written as it is, for the spreadsheet to parse. */
export type Cell = string | number | { isoDate: string } | null | undefined;
export type Column<Row> = [header: string, getCell: (row: Row) => Cell];

export interface CsvLocale extends ExportLocale {
  decimalSeparator: DecimalSeparator;
}

const BYTE_ORDER_MARK = '\uFEFF';
const ROW_DELIMITER = '\r\n';

export function toDateCell(isoDate: string | undefined): Cell {
  return isoDate === undefined ? null : { isoDate };
}

/** `YYYY-MM-DD hh:mm:ss` in UTC. Excel does not parse the `T` and `Z` of ISO 8601. */
export function toTimestampCell(timestamp: Timestamp): Cell {
  return toDateCell(new Date(timestamp).toJSON()?.slice(0, 19).replace('T', ' '));
}

function formatCell(cell: Cell, decimalSeparator: DecimalSeparator): string {
  if (typeof cell === 'string') {
    return escapeSpreadsheetText(cell);
  }
  if (typeof cell === 'number') {
    return String(cell).replace('.', decimalSeparator);
  }
  return cell?.isoDate ?? '';
}

function formatRows(rows: string[][]): string {
  return rows.length === 0
    ? ''
    : unparse(rows, { delimiter: '\t', newline: ROW_DELIMITER }) + ROW_DELIMITER;
}

/** TextEncoder supports only UTF-8. */
function encodeUtf16le(text: string): Uint8Array {
  const view = new DataView(new ArrayBuffer(text.length * 2));
  for (let index = 0; index < text.length; index++) {
    view.setUint16(index * 2, text.charCodeAt(index), true);
  }
  return new Uint8Array(view.buffer);
}

export function encodeHeader<Row>(columns: readonly Column<Row>[]): Uint8Array {
  return encodeUtf16le(BYTE_ORDER_MARK + formatRows([columns.map(([header]) => header)]));
}

export function encodeRows<Row>(
  columns: readonly Column<Row>[],
  rows: readonly Row[],
  decimalSeparator: DecimalSeparator,
): Uint8Array {
  const formatRow = (row: Row) =>
    columns.map(([, getCell]) => formatCell(getCell(row), decimalSeparator));
  return encodeUtf16le(formatRows(rows.map(formatRow)));
}
