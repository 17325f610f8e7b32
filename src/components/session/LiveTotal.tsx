import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { calculateDeduction, calculateTotal } from '../../../domain/scoring';
import { useFormatters } from '../../context/LanguageContext';
import type { ScoreEditor } from '../../data/scoreEditor';
import { COMPACT_FONT_SCALE } from '../../theme/tokens';
import { AppText } from '../AppText';

interface LiveTotalProps {
  editor: ScoreEditor;
  maximum: number;
  isLocked: boolean;
}

/** A locked score that was not submitted has no total. */
export function LiveTotal({ editor, maximum, isLocked }: LiveTotalProps) {
  const { t } = useTranslation();
  const { formatScore } = useFormatters();
  const total = useStore(editor.state, fields =>
    isLocked && !fields.submitted ? null : calculateTotal(fields),
  );
  const deduction = useStore(editor.state, calculateDeduction);
  return (
    <View style={styles.total} testID="live-total">
      <AppText
        variant="headlineMedium"
        color={isLocked ? 'onSurfaceVariant' : 'primary'}
        isTabular
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {formatScore(total)}
      </AppText>
      <AppText
        variant="bodySmall"
        color="onSurfaceVariant"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {deduction > 0 && (
          <AppText variant="labelMedium" color="error" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {`${t('session.cups.deduction', { points: deduction })} · `}
          </AppText>
        )}
        {t('forms.outOf', { max: maximum })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ total: { alignItems: 'flex-end' } });
