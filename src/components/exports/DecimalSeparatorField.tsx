import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DECIMAL_SEPARATORS, type DecimalSeparator } from '../../exports/csv/csvFormat';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { SegmentedControl } from '../SegmentedControl';

interface DecimalSeparatorFieldProps {
  value: DecimalSeparator;
  onChange(value: DecimalSeparator): void;
}

const OPTIONS = DECIMAL_SEPARATORS.map(value => ({ value, label: `8${value}25` }));

export function DecimalSeparatorField(props: DecimalSeparatorFieldProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <AppText variant="labelLarge">{t('exports.decimalSeparator')}</AppText>
      <SegmentedControl {...props} label={t('exports.decimalSeparator')} options={OPTIONS} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
