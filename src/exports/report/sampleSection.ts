import type { CupperScore } from '../../../domain/comparison';
import type { DescriptorCount } from '../../../domain/descriptors';
import { html, type Markup } from '../../../domain/html';
import { getPackAge } from '../../../domain/packAge';
import type { RankedRow } from '../../../domain/ranking';
import { getMaximumTotal } from '../../../domain/scoring';
import {
  getDescriptorLabel,
  getSampleName,
  joinDetails,
  listCupMarkLabels,
  listDefectLabels,
} from '../../i18n/labels';
import { renderAttributeCharts } from './attributeCharts';
import { formatOrigin, formatRank } from './rankingSection';
import type { ReportContext } from './reportContext';

function formatPack({ t, formatters, session }: ReportContext, row: RankedRow): string {
  const { sample, code, index } = row;
  const sampleNumber = t('session.sampleNumber', { number: index + 1 });
  if (!sample) {
    return sampleNumber;
  }
  const { dayCount } = getPackAge(sample.roastDate, session.date);
  return joinDetails(
    sampleNumber,
    code === null ? '' : t('exports.report.blindCode', { code }),
    t('exports.report.pack', { packCode: sample.packCode }),
    t('exports.report.roasted', { date: formatters.formatLongDate(sample.roastDate) }),
    t('exports.report.roastAge', { days: t('counts.days', { count: dayCount }) }),
  );
}

function renderDescriptor({ t }: ReportContext, { descriptor, count }: DescriptorCount): Markup {
  const countLabel = count > 1 && html` <b>×${String(count)}</b>`;
  return html`<span class="chip">${getDescriptorLabel(t, descriptor)}${countLabel}</span>`;
}

function renderScore(context: ReportContext, { cupper, score }: CupperScore): Markup {
  const { t } = context;
  const marks = joinDetails(...listCupMarkLabels(t, score), ...listDefectLabels(t, score));
  return html`<tr>
    <td class="cupper">${context.getCupperLabel(cupper)}</td>
    <td>
      <span class="notes">${score.notes}</span>
      ${marks !== '' && html`<p class="marks">${marks}</p>`}
    </td>
    <td class="number"><b>${context.formatters.formatScore(score.total)}</b></td>
  </tr>`;
}

function renderSampleHeading(context: ReportContext, row: RankedRow): Markup {
  const { t, formatters, session } = context;
  return html`<div class="heading">
    <span class="rank">${formatRank(row)}</span>
    <div class="grow">
      <h3>${getSampleName(t, row)}</h3>
      <p>${formatOrigin(context, row)}</p>
      <p class="caption">${formatPack(context, row)}</p>
    </div>
    <div class="number">
      <p class="total">${formatters.formatScore(row.mean)}</p>
      <p class="caption">${t('forms.outOf', { max: getMaximumTotal(session) })}</p>
    </div>
  </div>`;
}

export function renderSample(context: ReportContext, row: RankedRow): Markup {
  const { t } = context;
  if (row.scores.length === 0) {
    return html`<section class="sample profile">
      ${renderSampleHeading(context, row)}
      <p class="empty muted">${t('exports.report.noScores')}</p>
    </section>`;
  }
  // The table head names the sample, because it repeats when the notes continue on another page.
  return html`<section class="sample">
    <div class="profile">
      ${renderSampleHeading(context, row)} ${renderAttributeCharts(context, row.attributeMeans)}
      <div class="chips">${row.descriptorCounts.map(item => renderDescriptor(context, item))}</div>
    </div>
    <table class="scores">
      <thead>
        <tr>
          <th colspan="3">${t('exports.report.scoresOf', { sample: getSampleName(t, row) })}</th>
        </tr>
      </thead>
      <tbody>
        ${row.scores.map(cupperScore => renderScore(context, cupperScore))}
      </tbody>
    </table>
  </section>`;
}
