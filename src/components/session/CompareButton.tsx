import { useNavigation } from '@react-navigation/native';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../Button';

export function CompareButton({ sessionId }: { sessionId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      icon={ChartNoAxesColumn}
      label={t('session.seeResults')}
      onPress={() => navigation.navigate('Comparison', { sessionId })}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { flexShrink: 1 } });
