import type { ExportFile, Sharing } from '../../platform/services';
import { encodeHeader, encodeRows, type Column, type DecimalSeparator } from './csvFormat';

interface CsvExport<Row> {
  fileName: string;
  columns: readonly Column<Row>[];
  pages: Iterable<readonly Row[]> | AsyncIterable<readonly Row[]>;
  decimalSeparator: DecimalSeparator;
  signal?: AbortSignal;
  onProgress?(rowCount: number): void;
}

/** Bounds the time for which encoding blocks the JavaScript thread. */
const ROWS_PER_APPEND = 100;

async function writeRows<Row>(file: ExportFile, csv: CsvExport<Row>): Promise<void> {
  const { columns, pages, decimalSeparator, signal, onProgress } = csv;
  let rowCount = 0;
  await file.append(encodeHeader(columns));
  for await (const rows of pages) {
    for (let start = 0; start < rows.length && !signal?.aborted; start += ROWS_PER_APPEND) {
      const chunk = rows.slice(start, start + ROWS_PER_APPEND);
      await file.append(encodeRows(columns, chunk, decimalSeparator));
    }
    if (signal?.aborted) {
      return;
    }
    rowCount += rows.length;
    onProgress?.(rowCount);
  }
}

function waitForAbort(signal: AbortSignal | undefined): Promise<void> {
  return new Promise(resolve => signal?.addEventListener('abort', () => resolve()));
}

/**
 * Appends `csv.pages` to a file one at a time, then opens the share sheet. A failure or an abort
 * discards the file; an abort resolves without waiting for the pending page.
 */
export async function shareCsv<Row>(sharing: Sharing, csv: CsvExport<Row>): Promise<void> {
  const abortPromise = waitForAbort(csv.signal);
  const file = await sharing.createFile({ fileName: csv.fileName, mimeType: 'text/csv' });
  try {
    await Promise.race([writeRows(file, csv), abortPromise]);
  } catch (error) {
    await file.discard();
    throw error;
  }
  await (csv.signal?.aborted ? file.discard() : file.share());
}
