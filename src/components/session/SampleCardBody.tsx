import { View } from 'react-native';

import type { Session } from '../../../domain/documents';
import { FORM_DEFINITIONS } from '../../../domain/scoring';
import type { OwnScoreSummary } from '../../data/ownScores';
import type { ScoreEditor } from '../../data/scoreEditor';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, spacing } from '../../theme/tokens';
import { AttributeRow } from './AttributeRow';
import { CupMarksSection } from './CupMarksSection';
import { DescriptorsSection } from './DescriptorsSection';
import { NotesField } from './NotesField';
import { ScoreNotice } from './ScoreNotice';

interface SampleCardBodyProps {
  session: Session;
  editor: ScoreEditor;
  isLocked: boolean;
  scores: OwnScoreSummary;
  sampleId: string;
}

export function SampleCardBody({
  session,
  editor,
  isLocked,
  scores,
  sampleId,
}: SampleCardBodyProps) {
  const styles = useStyles();
  const { scale, marks } = FORM_DEFINITIONS[session.form];
  const fieldProps = { editor, disabled: isLocked };
  // The editor holds the form's initial values, which a locked card must not show as the score.
  const isScoreUnknown =
    isLocked &&
    scores.completeStatus !== 'ready' &&
    !scores.submittedIds.includes(sampleId) &&
    !scores.refusals[sampleId];
  return (
    <View style={styles.body}>
      <ScoreNotice session={session} scores={scores} sampleId={sampleId} />
      {!isScoreUnknown && (
        <>
          <View style={styles.attributes}>
            {session.attributes.map(attribute => (
              <AttributeRow key={attribute} {...fieldProps} attribute={attribute} scale={scale} />
            ))}
          </View>
          {marks.length > 0 && <CupMarksSection {...fieldProps} />}
          <NotesField {...fieldProps} />
          <DescriptorsSection {...fieldProps} />
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  body: {
    gap: spacing.sm,
    padding: spacing.md,
    paddingTop: 0,
    borderBottomLeftRadius: radius.hero,
    borderBottomRightRadius: radius.hero,
    backgroundColor: colors.surfaceContainer,
  },
  // Aligns the step buttons' circles, not their touch targets, with the fields.
  attributes: { marginHorizontal: -spacing.xs },
}));
