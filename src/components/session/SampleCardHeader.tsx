import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Session } from '../../../domain/documents';
import { getMaximumTotal } from '../../../domain/scoring';
import type { TableSample } from '../../../domain/tableSamples';
import type { ScoreEditor } from '../../data/scoreEditor';
import { useSampleDetails } from '../../hooks/session/useSampleDetails';
import { getSampleName, joinDetails } from '../../i18n/labels';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { COMPACT_FONT_SCALE, radius, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Row } from '../Row';
import { LiveTotal } from './LiveTotal';

interface SampleCardHeaderProps {
  session: Session;
  tableSample: TableSample;
  editor: ScoreEditor;
  isLocked: boolean;
}

/** The top of the sample's card, with an opaque backdrop for use as a sticky header. */
export function SampleCardHeader({
  session,
  tableSample,
  editor,
  isLocked,
}: SampleCardHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatSampleDetails = useSampleDetails();
  const details = [
    formatSampleDetails(tableSample),
    session.form !== 'standard' && t(`forms.${session.form}`),
  ];
  const textProps = { numberOfLines: 2, maxFontSizeMultiplier: COMPACT_FONT_SCALE };
  return (
    <View style={styles.backdrop}>
      <Row gap="md" style={styles.header}>
        <View style={styles.texts}>
          <AppText {...textProps} role="heading" variant="titleLarge">
            {getSampleName(t, tableSample)}
          </AppText>
          <AppText {...textProps} variant="bodySmall" color="onSurfaceVariant">
            {joinDetails(...details)}
          </AppText>
        </View>
        <LiveTotal editor={editor} maximum={getMaximumTotal(session)} isLocked={isLocked} />
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.background },
  header: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
    backgroundColor: colors.surfaceContainer,
  },
  texts: { flex: 1 },
}));
