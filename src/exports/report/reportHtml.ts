import type { Comparison } from '../../../domain/comparison';
import type { Session } from '../../../domain/documents';
import { html } from '../../../domain/html';
import { getRadarRange } from '../../../domain/radar';
import { rankRows } from '../../../domain/ranking';
import type { ExportLocale } from '../exportLocale';
import { renderRanking } from './rankingSection';
import type { ReportContext } from './reportContext';
import { renderHeader } from './reportHeader';
import { REPORT_STYLES } from './reportStyles';
import { renderSample } from './sampleSection';

interface ReportOptions {
  session: Session;
  comparison: Comparison;
  companyName: string;
  /** When false, cuppers are numbered. */
  includesNames: boolean;
}

export function buildReportHtml(
  { t, formatters }: ExportLocale,
  { session, comparison, companyName, includesNames }: ReportOptions,
): string {
  const rows = rankRows(comparison.rows);
  const cuppers = comparison.cuppers.filter((_, index) =>
    rows.some(row => row.totals[index] !== null),
  );
  const context: ReportContext = {
    t,
    formatters,
    session,
    radarRange: getRadarRange(
      session.form,
      rows.map(row => row.attributeMeans),
    ),
    getCupperLabel: cupper =>
      includesNames
        ? cupper.name
        : t('exports.report.anonymousCupper', { number: cuppers.indexOf(cupper) + 1 }),
  };

  return html`<!doctype html>
    <html lang="${formatters.language}">
      <head>
        <meta charset="utf-8" />
        <title>${session.title}</title>
        ${REPORT_STYLES}
      </head>
      <body>
        ${renderHeader(context, companyName, cuppers.length)} ${renderRanking(context, rows)}
        ${rows.map(row => renderSample(context, row))}
      </body>
    </html>`.markup;
}
