import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CupperScore } from '../../../domain/comparison';
import { FORM_DEFINITIONS, type Attribute } from '../../../domain/scoring';
import { useFormatters } from '../../context/LanguageContext';
import { useMember } from '../../context/MemberContext';
import { getMemberLabel, listDefectLabels, listDescriptorLabels } from '../../i18n/labels';
import { COMPACT_FONT_SCALE } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Row } from '../Row';
import { InlineList } from './InlineList';

interface CupperScoreCardProps extends CupperScore {
  attributes: readonly Attribute[];
}

export function CupperScoreCard({ cupper, score, attributes }: CupperScoreCardProps) {
  const { t } = useTranslation();
  const { formatScore, formatScaleValue } = useFormatters();
  const { userId } = useMember();
  const { marks, scale } = FORM_DEFINITIONS[score.form];
  const descriptors = listDescriptorLabels(t, score);
  const markLabels = marks.flatMap(mark => {
    const cupNumbers = (score.cups[mark] ?? []).map(cupIndex => cupIndex + 1).sort();
    const key = cupNumbers.length > 1 ? 'comparison.markedCups' : 'comparison.markedCup';
    return cupNumbers.length > 0
      ? [t(key, { mark: t(`session.marks.${mark}`), cups: cupNumbers.join(', ') })]
      : [];
  });
  const badgeLabels = [...markLabels, ...listDefectLabels(t, score)];

  return (
    <Card testID="cupper-score">
      <Row gap="md">
        <Avatar name={cupper.name} tone={cupper.userId === userId ? 'tertiary' : 'primary'} />
        <View style={styles.identity}>
          <AppText variant="titleSmall">
            {getMemberLabel(t, cupper.name, cupper.userId === userId)}
          </AppText>
          {descriptors.length > 0 && (
            <AppText variant="bodySmall" color="onSurfaceVariant">
              {descriptors.join(', ')}
            </AppText>
          )}
        </View>
        <AppText variant="titleMedium" isTabular maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {formatScore(score.total)}
        </AppText>
      </Row>
      {score.notes !== '' && <AppText selectable>{score.notes}</AppText>}
      <InlineList>
        {attributes.map(attribute => (
          <AppText
            key={attribute}
            variant="bodySmall"
            color="onSurfaceVariant"
            style={styles.value}
          >
            {t(`attributes.${attribute}`)}{' '}
            <AppText variant="labelMedium" isTabular>
              {formatScaleValue(score.values[attribute] ?? 0, scale)}
            </AppText>
          </AppText>
        ))}
      </InlineList>
      {badgeLabels.length > 0 && (
        <Row isWrapping gap="xs">
          {badgeLabels.map(label => (
            <Badge key={label} label={label} tone="error" />
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: { flex: 1 },
  value: { maxWidth: '100%' },
});
