import { getToday } from '../../../domain/calendarDate';
import { readBeanPages, readPackPages } from '../../data/exports/inventoryPages';
import { readScorePages } from '../../data/exports/scorePages';
import { countCompanyDocuments, type CompanySource } from '../../data/exports/serverReads';
import type { Sharing } from '../../platform/services';
import { getFileName } from '../fileName';
import type { Column, CsvLocale } from './csvFormat';
import { getBeanColumns, getPackColumns } from './inventoryColumns';
import { COMBINED_SHEET_LAYOUT, getScoreColumns } from './scoreColumns';
import { shareCsv } from './shareCsv';

export const COMPANY_TABLES = ['beans', 'packs', 'scores'] as const;
export type CompanyTable = (typeof COMPANY_TABLES)[number];

export interface ExportProgress {
  rowCount: number;
  totalRowCount: number;
}

interface CompanyCsvOptions {
  table: CompanyTable;
  source: CompanySource;
  companyName: string;
  signal: AbortSignal;
  onProgress(progress: ExportProgress): void;
}

export function shareCompanyCsv(
  sharing: Sharing,
  locale: CsvLocale,
  { table, source, companyName, signal, onProgress }: CompanyCsvOptions,
): Promise<void> {
  const { t, decimalSeparator } = locale;
  const title = `${t(`exports.company.tables.${table}.title`)} ${companyName}`;

  function shareTable<Row>(columns: Column<Row>[], tablePages: AsyncIterable<Row[]>) {
    let totalRowCount = 0;
    // The count is read as part of `pages`, so that an abort does not wait for it.
    async function* readPages() {
      totalRowCount = await countCompanyDocuments(source, table);
      yield [];
      yield* tablePages;
    }
    return shareCsv(sharing, {
      fileName: getFileName(getToday(), title, 'csv'),
      columns,
      pages: readPages(),
      decimalSeparator,
      signal,
      onProgress: rowCount =>
        onProgress({ rowCount, totalRowCount: Math.max(rowCount, totalRowCount) }),
    });
  }

  switch (table) {
    case 'beans':
      return shareTable(getBeanColumns(locale), readBeanPages(source));
    case 'packs':
      return shareTable(getPackColumns(locale), readPackPages(source));
    case 'scores':
      return shareTable(getScoreColumns(locale, COMBINED_SHEET_LAYOUT), readScorePages(source));
  }
}
