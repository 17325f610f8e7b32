import { useState } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import type { Session } from '../../../domain/documents';
import { findNextSampleId } from '../../../domain/sessionProgress';
import type { OwnScoreSummary } from '../../data/ownScores';
import { useProgressRepair } from '../../hooks/session/useProgressRepair';
import { useScoreEditor } from '../../hooks/session/useScoreEditor';
import { useFocusedInputScroll } from '../../hooks/useFocusedInputScroll';
import { useTableSamples } from '../../hooks/useTableSamples';
import { spacing } from '../../theme/tokens';
import { Row } from '../Row';
import { ScreenFooter } from '../ScreenFooter';
import { TipCard } from '../TipCard';
import { SampleCardBody } from './SampleCardBody';
import { SampleCardHeader } from './SampleCardHeader';
import { SampleStrip } from './SampleStrip';
import { ScoringFooter } from './ScoringFooter';
import { SessionStatusBar } from './SessionStatusBar';
import { SummarySheet } from './SummarySheet';
import { TableTimer } from './TableTimer';

interface ScoringViewProps {
  session: Session;
  scores: OwnScoreSummary;
  sampleId: string;
  onSelectSample(sampleId: string): void;
}

const STICKY_HEADER_INDICES = [1];

/** The scoring card and its footer, for a `Screen`. `sampleId` is one of `session.sampleIds`. */
export function ScoringView({ session, scores, sampleId, onSelectSample }: ScoringViewProps) {
  const tableSamples = useTableSamples(session);
  const editor = useScoreEditor(session, sampleId);
  const { ref: scrollRef, ...scrollProps } = useFocusedInputScroll();
  const [isSummaryOpen, setIsSummaryOpen] = useState(false);
  useProgressRepair(session, scores);

  const tableSample = tableSamples.find(({ id }) => id === sampleId);
  const nextSampleId = findNextSampleId(session.sampleIds, scores.submittedIds, sampleId);
  const isLocked = session.status !== 'open';
  const isSubmitted = scores.submittedIds.includes(sampleId);
  const cardProps = { session, editor, isLocked };
  if (isLocked && isSummaryOpen) {
    setIsSummaryOpen(false);
  }

  function handleAdvance(): void {
    Keyboard.dismiss();
    if (nextSampleId) {
      onSelectSample(nextSampleId);
      scrollRef.current?.scrollTo({ y: 0 });
    } else {
      editor.saveInput();
      setIsSummaryOpen(true);
    }
  }

  return (
    <>
      <ScrollView
        {...scrollProps}
        ref={scrollRef}
        stickyHeaderIndices={STICKY_HEADER_INDICES}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.top}>
          <SessionStatusBar session={session} editor={editor} />
          {!isLocked && <TipCard tipId="session" style={styles.tip} />}
          <Row>
            {!isLocked && <TableTimer session={session} />}
            <SampleStrip
              tableSamples={tableSamples}
              selectedId={sampleId}
              scores={scores}
              onSelect={onSelectSample}
            />
          </Row>
        </View>
        <View>{tableSample && <SampleCardHeader {...cardProps} tableSample={tableSample} />}</View>
        <SampleCardBody key={sampleId} {...cardProps} scores={scores} sampleId={sampleId} />
      </ScrollView>
      <ScreenFooter>
        <ScoringFooter
          {...cardProps}
          isSubmitted={isSubmitted}
          hasNextSample={nextSampleId !== undefined}
          onAdvance={handleAdvance}
        />
      </ScreenFooter>
      {isSummaryOpen && (
        <SummarySheet
          session={session}
          tableSamples={tableSamples}
          onSelect={onSelectSample}
          onDismiss={() => setIsSummaryOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, paddingBottom: spacing.lg },
  top: { gap: spacing.xs, paddingBottom: spacing.xs },
  tip: { marginTop: spacing.xs },
});
