import { useLayoutEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '../i18n/createI18n';
import { createFormatters, type Formatters } from '../i18n/formatters';
import { resolveLanguage } from '../i18n/languages';
import { usePreferences } from './PreferencesContext';
import { createRequiredContext } from './requiredContext';
import { useServices } from './ServicesContext';

const [FormattersContext, useFormatters] = createRequiredContext<Formatters>('FormattersContext');

export { useFormatters };

export function LanguageProvider({ children }: PropsWithChildren) {
  const { deviceLanguageCode } = useServices();
  const language = resolveLanguage(usePreferences(state => state.language) ?? deviceLanguageCode);
  const [i18n] = useState(() => createI18n(language));
  const formatters = useMemo(() => createFormatters(language), [language]);

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [i18n, language]);

  return (
    <I18nextProvider i18n={i18n}>
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </I18nextProvider>
  );
}
