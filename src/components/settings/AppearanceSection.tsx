import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../context/LanguageContext';
import { usePreferences } from '../../context/PreferencesContext';
import { useToast } from '../../context/ToastContext';
import { THEME_PREFERENCES } from '../../data/preferences';
import { LANGUAGE_CODES, LANGUAGES } from '../../i18n/languages';
import { SectionHeader } from '../SectionHeader';
import { SegmentedControl } from '../SegmentedControl';

export function AppearanceSection() {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const { showError } = useToast();
  const { theme, setTheme, setLanguage } = usePreferences(state => state);
  return (
    <>
      <SectionHeader variant="titleMedium" title={t('settings.theme')} />
      <SegmentedControl
        label={t('settings.theme')}
        options={THEME_PREFERENCES.map(value => ({ value, label: t(`settings.themes.${value}`) }))}
        value={theme}
        onChange={value => setTheme(value).catch(showError)}
      />
      <SectionHeader variant="titleMedium" title={t('settings.language')} />
      <SegmentedControl
        label={t('settings.language')}
        options={LANGUAGE_CODES.map(value => ({ value, label: LANGUAGES[value].nativeName }))}
        value={language}
        onChange={value => setLanguage(value).catch(showError)}
      />
    </>
  );
}
