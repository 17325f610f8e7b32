import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';

import { canExportCompany } from '../../../domain/permissions';
import { useMember } from '../../context/MemberContext';
import { Card } from '../Card';
import { ListRow } from '../ListRow';

export function CompanyExportRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!canExportCompany(useMember())) {
    return null;
  }
  return (
    <Card variant="list">
      <ListRow
        icon={Download}
        title={t('exports.company.title')}
        subtitle={t('exports.company.settingsHint')}
        hasChevron
        onPress={() => navigation.navigate('CompanyExport')}
      />
    </Card>
  );
}
