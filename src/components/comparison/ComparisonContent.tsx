import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { hasRepeatedPack, hasSubmittedScores } from '../../../domain/comparison';
import type { Session } from '../../../domain/documents';
import { useComparison } from '../../hooks/comparison/useComparison';
import { spacing } from '../../theme/tokens';
import { SessionCalibration } from '../calibration/SessionCalibration';
import { ContentScrollView } from '../ContentScrollView';
import { EmptyStateWithBack } from '../EmptyStateWithBack';
import { QueryFallback } from '../QueryFallback';
import { SegmentedControl } from '../SegmentedControl';
import { ScoresView } from './ScoresView';
import { SessionSummary } from './SessionSummary';

const VIEWS = ['scores', 'calibration'] as const;

export function ComparisonContent({ session }: { session: Session }) {
  const { t } = useTranslation();
  const { status, comparison } = useComparison(session);
  const [view, setView] = useState<(typeof VIEWS)[number]>('scores');

  if (status !== 'ready') {
    return (
      <ContentScrollView>
        <QueryFallback status={status} />
      </ContentScrollView>
    );
  }

  const { cuppers } = comparison;
  const sessionSummary = <SessionSummary session={session} cupperCount={cuppers.length} />;
  if (!hasSubmittedScores(comparison)) {
    return (
      <ContentScrollView contentContainerStyle={styles.content}>
        {sessionSummary}
        <EmptyStateWithBack
          illustration="cups"
          title={t('comparison.noScores')}
          message={t('comparison.noScoresMessage')}
        />
      </ContentScrollView>
    );
  }

  const summary = (
    <>
      {sessionSummary}
      <SegmentedControl
        label={t('comparison.title')}
        options={VIEWS.map(value => ({ value, label: t(`comparison.views.${value}`) }))}
        value={view}
        onChange={value => setView(value)}
      />
    </>
  );
  // A lone cupper has no one to differ from, but can still have scored a pack twice.
  const hasCalibration = cuppers.length > 1 || hasRepeatedPack(comparison);
  if (hasCalibration && view === 'calibration') {
    return (
      <ContentScrollView contentContainerStyle={styles.content}>
        {summary}
        <SessionCalibration session={session} comparison={comparison} />
      </ContentScrollView>
    );
  }
  return (
    <ScoresView
      session={session}
      comparison={comparison}
      summary={hasCalibration ? summary : sessionSummary}
    />
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md } });
