import { HIGH_SPREAD_THRESHOLD } from '../../../domain/comparison';
import { html, type Markup } from '../../../domain/html';
import type { RankedRow } from '../../../domain/ranking';
import { MISSING_VALUE } from '../../i18n/formatters';
import { getProcessLabel, getSampleName, HIGH_SPREAD_MARK, joinDetails } from '../../i18n/labels';
import type { ReportContext } from './reportContext';

export function formatOrigin({ t, formatters }: ReportContext, { sample }: RankedRow): string {
  return sample
    ? joinDetails(
        formatters.getCountryName(sample.originCountry),
        sample.region,
        getProcessLabel(t, sample.process),
      )
    : '';
}

export function formatRank({ rank }: RankedRow): string {
  return String(rank ?? MISSING_VALUE);
}

function renderRankingRow(context: ReportContext, row: RankedRow): Markup {
  const { t, formatters, session } = context;
  const spreadText = formatters.formatScore(row.spread);
  const spread = row.isHighlighted ? `${HIGH_SPREAD_MARK} ${spreadText}` : spreadText;
  return html`<tr>
    <td class="position">${formatRank(row)}</td>
    <td>
      <b>${getSampleName(t, row)}</b> <span class="muted code">${row.sample?.packCode ?? ''}</span>
    </td>
    ${!session.concealed && html`<td class="muted origin">${formatOrigin(context, row)}</td>`}
    <td class="number">${String(row.scores.length)}</td>
    <td class="number ${row.isHighlighted && 'high-spread'}">${spread}</td>
    <td class="number mean">${formatters.formatScore(row.mean)}</td>
  </tr>`;
}

export function renderRanking(context: ReportContext, rows: readonly RankedRow[]): Markup {
  const { t, formatters, session } = context;
  const threshold = formatters.formatNumber(HIGH_SPREAD_THRESHOLD);
  const legend = html`<p class="caption">${t('exports.report.highSpread', { threshold })}</p>`;
  return html`<section>
    <h2>${t('exports.report.ranking')}</h2>
    <table class="ranking">
      <thead>
        <tr>
          <th></th>
          <th>${t('comparison.sample')}</th>
          ${!session.concealed && html`<th>${t('exports.report.origin')}</th>`}
          <th class="number">${t('exports.report.cuppers')}</th>
          <th class="number">${t('comparison.spread')}</th>
          <th class="number">${t('comparison.mean')}</th>
        </tr>
      </thead>
      <tbody>
        ${rows.map(row => renderRankingRow(context, row))}
      </tbody>
    </table>
    ${rows.some(row => row.isHighlighted) && legend}
  </section>`;
}
