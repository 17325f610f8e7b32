import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Session } from '../../../domain/documents';
import { getMaximumTotal } from '../../../domain/scoring';
import { useFormatters } from '../../context/LanguageContext';
import { joinDetails } from '../../i18n/labels';
import { COMPACT_FONT_SCALE, PROMINENT_FONT_SCALE, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { StatusBadge } from '../Badge';
import { Card } from '../Card';
import { Row } from '../Row';

interface CuppingRowProps {
  session: Session;
  /** Follows the session's date: a bean count, or a pack code. */
  detail: string;
  /** The user's own total; null when they have submitted nothing. */
  total: number | null;
  onPress(): void;
}

const CAPTION_PROPS = {
  variant: 'bodySmall',
  color: 'onSurfaceVariant',
  maxFontSizeMultiplier: COMPACT_FONT_SCALE,
} as const;

/** With less room than this beside the badge, the summary moves below it. */
const MIN_SUMMARY_WIDTH = 116;

export function CuppingRow({ session, detail, total, onPress }: CuppingRowProps) {
  const { t } = useTranslation();
  const { formatScore, formatShortDate } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const maximumTotal = getMaximumTotal(session);
  const formName = session.form !== 'standard' && t(`forms.${session.form}`).replace(' ', '\u00A0');
  const summary = joinDetails(formatShortDate(session.date), detail, formName);
  const labelParts = [session.title, t(`statuses.${session.status}`), summary];
  if (total !== null) {
    const scale = t('forms.outOf', { max: maximumTotal });
    labelParts.push(`${t('cuppings.list.myTotal')} ${formatScore(total)} ${scale}`);
  }

  return (
    <Card onPress={onPress} aria-label={labelParts.join(', ')} testID="cupping-row">
      <Row gap="md">
        <View style={styles.description}>
          <AppText
            variant="titleMedium"
            numberOfLines={Math.ceil(2 * fontScale)}
            maxFontSizeMultiplier={PROMINENT_FONT_SCALE}
          >
            {session.title}
          </AppText>
          <Row isWrapping style={styles.summary}>
            <StatusBadge status={session.status} />
            <AppText
              variant="bodySmall"
              color="onSurfaceVariant"
              style={[styles.summaryText, { flexBasis: MIN_SUMMARY_WIDTH * fontScale }]}
            >
              {summary}
            </AppText>
          </Row>
        </View>
        <View style={styles.total}>
          <Row gap="xs" align="baseline">
            <AppText
              variant="titleLarge"
              color={total === null ? 'onSurfaceVariant' : 'onSurface'}
              isTabular
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {formatScore(total)}
            </AppText>
            {total !== null && <AppText {...CAPTION_PROPS}>/{maximumTotal}</AppText>}
          </Row>
          <AppText {...CAPTION_PROPS}>{t('cuppings.list.myTotal')}</AppText>
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  description: { flex: 1, gap: spacing.xs },
  summary: { rowGap: spacing.xs },
  summaryText: { flexGrow: 1, flexShrink: 1 },
  total: { alignItems: 'flex-end' },
});
