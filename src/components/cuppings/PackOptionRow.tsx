import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import type { SampleSource } from '../../../domain/sessionBuilder';
import { useFormatters } from '../../context/LanguageContext';
import { opacity, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Row } from '../Row';
import { PackDescription } from './PackDescription';
import { SelectionMark } from './SelectionMark';

interface PackOptionRowProps extends SampleSource {
  isSelected: boolean;
  disabled: boolean;
  onPress(): void;
}

export function PackOptionRow({ bean, pack, isSelected, disabled, onPress }: PackOptionRowProps) {
  const { formatGrams } = useFormatters();
  return (
    <TouchableRipple
      role="checkbox"
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onPress}
    >
      <Row gap="md" style={[styles.row, disabled && styles.disabled]}>
        <SelectionMark isSelected={isSelected} />
        <PackDescription bean={bean} pack={pack} />
        <AppText variant="bodySmall" color="onSurfaceVariant" isTabular>
          {formatGrams(pack.remainingG)}
        </AppText>
      </Row>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm, paddingHorizontal: spacing.screen },
  disabled: { opacity: opacity.disabled },
});
