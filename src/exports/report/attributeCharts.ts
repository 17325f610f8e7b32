import { html, type Markup } from '../../../domain/html';
import {
  getRadarAxes,
  getRadarPolygon,
  getRadarRings,
  type RadarAxis,
} from '../../../domain/radar';
import { FORM_DEFINITIONS, type Attribute, type AttributeValues } from '../../../domain/scoring';
import type { ReportContext } from './reportContext';

const RADAR_RADIUS = 62;
const LABEL_OFFSET = 8;
/** Leaves room beside the radar for the longest attribute name. */
const RADAR_VIEW_BOX = '-170 -82 340 164';

function renderAxis({ t }: ReportContext, axis: RadarAxis): Markup {
  const { attribute, end, direction, textAnchor } = axis;
  const x = String(end.x + direction.x * LABEL_OFFSET);
  const y = String(end.y + direction.y * LABEL_OFFSET);
  return html`<line x2="${String(end.x)}" y2="${String(end.y)}" />
    <text x="${x}" y="${y}" dy="0.35em" text-anchor="${textAnchor}">
      ${t(`attributes.${attribute}`)}
    </text>`;
}

function renderRadar(context: ReportContext, means: AttributeValues): Markup {
  const { t, session, radarRange } = context;
  const layout = { attributes: session.attributes, range: radarRange, radius: RADAR_RADIUS };
  return html`<figure class="radar">
    <svg viewBox="${RADAR_VIEW_BOX}">
      ${getRadarRings(layout).map(points => html`<polygon points="${points}" />`)}
      ${getRadarAxes(layout).map(axis => renderAxis(context, axis))}
      <polygon class="series" points="${getRadarPolygon(layout, means)}" />
    </svg>
    <figcaption class="caption">${t('exports.report.radarRange', { ...radarRange })}</figcaption>
  </figure>`;
}

function renderBar(context: ReportContext, attribute: Attribute, mean = 0): Markup {
  const { t, formatters, session } = context;
  const percent = (100 * mean) / FORM_DEFINITIONS[session.form].scale.max;
  return html`<div class="attribute">
    <span class="label">${t(`attributes.${attribute}`)}</span>
    <span class="track"><span class="bar" style="width: ${percent.toFixed(1)}%"></span></span>
    <b class="number">${formatters.formatScore(mean)}</b>
  </div>`;
}

export function renderAttributeCharts(context: ReportContext, means: AttributeValues): Markup {
  const { t, session } = context;
  return html`<div class="charts">
    ${renderRadar(context, means)}
    <div class="grow">
      <p class="overline">${t('comparison.attributeMeans')}</p>
      ${session.attributes.map(attribute => renderBar(context, attribute, means[attribute]))}
    </div>
  </div>`;
}
