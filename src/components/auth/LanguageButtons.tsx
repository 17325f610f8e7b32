import Languages from 'lucide-react-native/icons/languages';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../../context/LanguageContext';
import { usePreferences } from '../../context/PreferencesContext';
import { useToast } from '../../context/ToastContext';
import { LANGUAGE_CODES, LANGUAGES } from '../../i18n/languages';
import { spacing } from '../../theme/tokens';
import { Button } from '../Button';
import { Row } from '../Row';

/** Offers each other language by its own name, for someone who cannot read the current one. */
export function LanguageButtons() {
  const { language } = useFormatters();
  const { showError } = useToast();
  const setLanguage = usePreferences(state => state.setLanguage);
  return (
    <Row isWrapping style={styles.row}>
      {LANGUAGE_CODES.filter(code => code !== language).map(code => (
        <Button
          key={code}
          variant="text"
          icon={Languages}
          label={LANGUAGES[code].nativeName}
          onPress={() => setLanguage(code).catch(showError)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end', marginRight: -spacing.md },
});
