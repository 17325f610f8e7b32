import { useNavigation } from '@react-navigation/native';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';

import { INITIAL_DEFAULTS } from '../../../domain/documentBuilders';
import { getCupCount } from '../../../domain/scoring';
import { useFormatters } from '../../context/LanguageContext';
import { useMember } from '../../context/MemberContext';
import { usePreferences } from '../../context/PreferencesContext';
import { useToast } from '../../context/ToastContext';
import { useDocument } from '../../hooks/useDocument';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { SectionHeader } from '../SectionHeader';

export function CuppingSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormatters();
  const { showMessage, showError } = useToast();
  const resetTips = usePreferences(state => state.resetTips);
  const { document: defaults = INITIAL_DEFAULTS, status } = useDocument(
    'defaults',
    useMember().userId,
  );
  const summary = t('settings.defaultsSummary', {
    form: t(`forms.${defaults.form}`),
    cups: t('counts.cups', { count: getCupCount(defaults) }),
    ratio: formatNumber(defaults.ratioGPer100ml),
    temperature: defaults.waterTempC,
  });

  return (
    <>
      <SectionHeader variant="titleMedium" title={t('settings.cuppingSection')} />
      <Card variant="list">
        <ListRow
          icon={SlidersHorizontal}
          title={t('settings.defaults')}
          subtitle={status === 'ready' ? summary : undefined}
          hasChevron
          onPress={() => navigation.navigate('Defaults')}
        />
        <ListRow
          icon={Lightbulb}
          title={t('settings.resetTips')}
          onPress={() => resetTips().then(() => showMessage(t('settings.tipsReset')), showError)}
        />
      </Card>
    </>
  );
}
