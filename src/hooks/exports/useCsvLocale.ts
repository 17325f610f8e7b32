import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../context/LanguageContext';
import type { CsvLocale, DecimalSeparator } from '../../exports/csv/csvFormat';
import { LANGUAGES } from '../../i18n/languages';

/** The decimal separator starts as that of the app's language. */
export function useCsvLocale() {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const [decimalSeparator, setDecimalSeparator] = useState<DecimalSeparator>(
    LANGUAGES[formatters.language].decimalSeparator,
  );
  const locale: CsvLocale = { t, formatters, decimalSeparator };
  return { locale, setDecimalSeparator };
}
