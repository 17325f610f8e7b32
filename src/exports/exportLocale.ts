import type { TFunction } from 'i18next';

import type { Formatters } from '../i18n/formatters';

export interface ExportLocale {
  t: TFunction;
  formatters: Formatters;
}
