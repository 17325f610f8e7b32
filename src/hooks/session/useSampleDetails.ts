import { useTranslation } from 'react-i18next';

import type { TableSample } from '../../../domain/tableSamples';
import { useFormatters } from '../../context/LanguageContext';
import { getProcessLabel, joinDetails } from '../../i18n/labels';

/** Returns a function that gives the line under a sample's name. */
export function useSampleDetails() {
  const { t } = useTranslation();
  const { getCountryName } = useFormatters();

  return function formatSampleDetails({ sample, code }: TableSample): string {
    if (!sample) {
      return code ? t('session.blind.sample') : '';
    }
    return joinDetails(
      code,
      sample.packCode,
      getCountryName(sample.originCountry),
      getProcessLabel(t, sample.process),
    );
  };
}
