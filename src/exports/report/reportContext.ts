import type { Cupper } from '../../../domain/comparison';
import type { Session } from '../../../domain/documents';
import type { RadarRange } from '../../../domain/radar';
import type { ExportLocale } from '../exportLocale';

/** What every part of one report shares. */
export interface ReportContext extends ExportLocale {
  session: Session;
  radarRange: RadarRange;
  getCupperLabel(cupper: Cupper): string;
}
