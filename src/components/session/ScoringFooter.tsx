import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { Session } from '../../../domain/documents';
import type { ScoreEditor } from '../../data/scoreEditor';
import { useSubmitScore } from '../../hooks/session/useSubmitScore';
import { COMPACT_FONT_SCALE } from '../../theme/tokens';
import { Button } from '../Button';
import { Row } from '../Row';
import { CompareButton } from './CompareButton';
import { SyncIndicator } from './SyncIndicator';

interface ScoringFooterProps {
  session: Session;
  editor: ScoreEditor;
  isLocked: boolean;
  isSubmitted: boolean;
  hasNextSample: boolean;
  /** Moves to the next unsubmitted sample, or to the summary when there is none. */
  onAdvance(): void;
}

export function ScoringFooter({
  session,
  editor,
  isLocked,
  isSubmitted,
  hasNextSample,
  onAdvance,
}: ScoringFooterProps) {
  const { t } = useTranslation();
  const submitScore = useSubmitScore(session, editor, onAdvance);
  const { fontScale } = useWindowDimensions();
  const icon = hasNextSample ? ArrowRight : Check;
  const labels = isSubmitted
    ? { next: t('session.nextSample'), last: t('session.summary.action') }
    : { next: t('session.submitAndNext'), last: t('session.submit') };

  return (
    <Row>
      <SyncIndicator sessionId={session.id} editor={editor} />
      {isLocked ? (
        <CompareButton sessionId={session.id} />
      ) : (
        <Button
          variant={isSubmitted ? 'tonal' : 'filled'}
          label={hasNextSample ? labels.next : labels.last}
          icon={fontScale > COMPACT_FONT_SCALE ? undefined : icon}
          iconPosition="end"
          onPress={isSubmitted ? onAdvance : submitScore}
          style={styles.button}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexShrink: 1 } });
