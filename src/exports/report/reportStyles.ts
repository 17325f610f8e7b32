import type { Markup } from '../../../domain/html';
import { lightColors as colors } from '../../theme/colors';

// On iOS the print renderer adds its own 36 pt margin, and only iOS has `-webkit-touch-callout`.
const PAGE_CSS = `
@page {
  size: A4; margin: 36pt 36pt 42pt;
  @bottom-left { content: 'Cupmark'; font: 600 8pt sans-serif; color: ${colors.primary}; }
  @bottom-right {
    content: counter(page) ' / ' counter(pages);
    font: 8pt sans-serif; color: ${colors.onSurfaceVariant};
  }
}
@supports (-webkit-touch-callout: none) { @page { margin: 0; } }
.sample, .profile, tr { break-inside: avoid; }
h2, thead { break-after: avoid; }`;

const TEXT_CSS = `
* { box-sizing: border-box; margin: 0; }
body {
  font: 9.5pt/1.35 -apple-system, Roboto, system-ui, sans-serif;
  background: ${colors.surfaceContainerLowest}; color: ${colors.onSurface}; overflow-wrap: anywhere;
  -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none;
}
b, h1, h2, h3, th { font-weight: 600; }
h1 { margin-top: 10pt; font-size: 22pt; line-height: 1.2; }
h2 { margin: 14pt 0 2pt; font-size: 14pt; }
h3 { font-size: 14pt; line-height: 1.2; }
.muted, .caption, th { color: ${colors.onSurfaceVariant}; }
.caption, .overline, th { font-size: 8pt; }
.overline { font-weight: 600; letter-spacing: 0.06em; text-transform: uppercase; }
.number { text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
.heading { display: flex; align-items: flex-start; gap: 10pt; }
.grow { flex: 1; min-width: 0; }
table { width: 100%; border-collapse: collapse; }
th, td { padding: 4pt 6pt; text-align: left; vertical-align: baseline; }
td { border-top: 0.5pt solid ${colors.outlineVariant}; }
td.number, th.number { width: 1%; padding-left: 14pt; }`;

const SUMMARY_CSS = `
header {
  padding: 16pt 18pt; border-radius: 18pt;
  background: ${colors.primaryContainer}; color: ${colors.onPrimaryContainer};
}
header .heading { align-items: baseline; }
.company { font-size: 12pt; color: ${colors.primary}; }
.settings { display: flex; flex-wrap: wrap; gap: 6pt; margin-top: 12pt; }
.setting { flex: 1 1 auto; padding: 6pt 10pt; border-radius: 9pt; background: ${colors.surface}; }
.setting b { display: block; font-size: 10.5pt; }
.setting span { font-size: 8pt; }
.notice {
  margin-top: 8pt; padding: 7pt 12pt; border-radius: 9pt;
  background: ${colors.tertiaryContainer}; color: ${colors.onTertiaryContainer};
}
.ranking { margin-bottom: 3pt; }
.position { width: 1%; white-space: nowrap; font-weight: 600; color: ${colors.primary}; }
.origin { width: 32%; }
.code { display: inline-block; font-size: 8pt; }
.mean { font-size: 10.5pt; font-weight: 600; }
.high-spread, .marks { color: ${colors.error}; }`;

const SAMPLE_CSS = `
.sample { margin-top: 16pt; }
.profile { padding: 12pt 14pt; border-radius: 14pt; background: ${colors.surfaceContainer}; }
.rank {
  width: 24pt; border-radius: 50%; line-height: 24pt; text-align: center;
  font-size: 11pt; font-weight: 600; background: ${colors.primary}; color: ${colors.onPrimary};
}
.total { font-size: 22pt; font-weight: 600; line-height: 1; color: ${colors.primary}; }
.empty { margin: 6pt 0 0 34pt; }
.charts { display: flex; align-items: center; gap: 6pt; margin: 8pt 0 2pt; }
.charts .overline { margin-bottom: 3pt; color: ${colors.onSurfaceVariant}; }
.radar { width: 54%; text-align: center; }
.radar svg { display: block; width: 100%; height: 128pt; overflow: visible; }
.radar polygon, .radar line { fill: none; stroke: ${colors.outlineVariant}; stroke-width: 0.8; }
.radar .series {
  fill: ${colors.primary}; fill-opacity: 0.25;
  stroke: ${colors.primary}; stroke-width: 1.8; stroke-linejoin: round;
}
.radar text { font-size: 10px; fill: ${colors.onSurfaceVariant}; }
.attribute { display: flex; align-items: center; gap: 6pt; line-height: 14pt; }
.attribute .label { width: 44%; white-space: nowrap; font-size: 9pt; }
.attribute .number { width: 26pt; }
.track, .bar { display: block; height: 4pt; border-radius: 2pt; }
.track { flex: 1; background: ${colors.outlineVariant}; }
.bar { background: ${colors.primary}; }
.chips { display: flex; flex-wrap: wrap; gap: 0 4pt; }
.chip {
  margin-top: 4pt; padding: 2pt 7pt; border-radius: 5pt; font-size: 8.5pt;
  background: ${colors.surfaceContainerLowest};
}
.scores th { padding-top: 7pt; }
.scores th:first-child, .scores td:first-child { padding-left: 14pt; }
.scores td:last-child { padding-right: 14pt; }
.cupper { width: 23%; color: ${colors.onSurfaceVariant}; }
.notes { white-space: pre-wrap; }
.marks { font-size: 8.5pt; }`;

export const REPORT_STYLES: Markup = {
  markup: `<style>${PAGE_CSS}${TEXT_CSS}${SUMMARY_CSS}${SAMPLE_CSS}</style>`,
};
