import { html, type Markup } from '../../../domain/html';
import { areScoresRevealed } from '../../../domain/permissions';
import { joinDetails } from '../../i18n/labels';
import type { ReportContext } from './reportContext';

function renderSetting(label: string, value: string): Markup {
  return html`<div class="setting"><b>${value}</b><span class="muted">${label}</span></div>`;
}

export function renderHeader(
  { t, formatters, session }: ReportContext,
  companyName: string,
  cupperCount: number,
): Markup {
  const summary = joinDetails(
    formatters.formatLongDate(session.date),
    t('counts.samples', { count: session.sampleIds.length }),
    t('counts.cuppers', { count: cupperCount }),
    session.blind ? t('exports.report.blind') : '',
  );
  const ratio = formatters.formatNumber(session.ratioGPer100ml);
  const settings: [label: string, value: string][] = [
    [t('exports.columns.form'), t(`forms.${session.form}`)],
    [t('exports.columns.cups'), String(session.cupsPerSample)],
    [t('exports.report.ratioLabel'), t('exports.report.ratio', { ratio })],
    [t('exports.report.waterLabel'), `${session.waterTempC} °C`],
    [t('exports.columns.grind'), session.grindProfile],
  ];
  const notice = [
    t('exports.share.preliminary'),
    ...(session.concealed ? [t('exports.share.concealed')] : []),
  ].join(' ');

  return html`<header>
      <div class="heading">
        <b class="company grow">${companyName}</b>
        <span class="overline">${t('exports.report.title')}</span>
      </div>
      <h1>${session.title}</h1>
      <p>${summary}</p>
      <div class="settings">
        ${settings.filter(([, value]) => value).map(setting => renderSetting(...setting))}
      </div>
    </header>
    ${!areScoresRevealed(session) && html`<p class="notice">${notice}</p>`}`;
}
