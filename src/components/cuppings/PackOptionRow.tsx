import PackagePlus from 'lucide-react-native/icons/package-plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import type { SampleSource } from '../../../domain/sessionBuilder';
import { useFormatters } from '../../context/LanguageContext';
import { COMPACT_FONT_SCALE, opacity, size, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { PackDescription } from './PackDescription';
import { SelectionMark } from './SelectionMark';

interface PackOptionRowProps extends SampleSource {
  isSelected: boolean;
  isTableFull: boolean;
  onToggle(): void;
  onNewPack(): void;
}

export function PackOptionRow({
  bean,
  pack,
  isSelected,
  isTableFull,
  onToggle,
  onNewPack,
}: PackOptionRowProps) {
  const { t } = useTranslation();
  const { formatGrams } = useFormatters();
  const disabled = isTableFull && !isSelected;
  return (
    <Row style={styles.row}>
      <TouchableRipple
        role="checkbox"
        aria-checked={isSelected}
        disabled={disabled}
        onPress={onToggle}
        style={styles.checkbox}
      >
        <Row gap="md" style={disabled && styles.disabled}>
          <SelectionMark isSelected={isSelected} />
          <PackDescription bean={bean} pack={pack} />
          <AppText
            variant="bodySmall"
            color="onSurfaceVariant"
            isTabular
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {formatGrams(pack.remainingG)}
          </AppText>
        </Row>
      </TouchableRipple>
      <IconButton
        icon={PackagePlus}
        iconSize={size.icon}
        label={t('cuppings.packPicker.newPack', { name: bean.name })}
        disabled={isTableFull}
        onPress={onNewPack}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0, paddingRight: spacing.sm },
  checkbox: { flex: 1, paddingVertical: spacing.sm, paddingLeft: spacing.screen },
  disabled: { opacity: opacity.disabled },
});
