import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import type { SessionStatus } from '../../../domain/documents';
import type { OwnScoreSummary } from '../../data/ownScores';
import { Banner } from '../Banner';

interface ScoreNoticeProps {
  status: SessionStatus;
  scores: OwnScoreSummary;
  sampleId: string;
}

/** Says why a score was refused or else why it is locked, if either applies. */
export function ScoreNotice({ status, scores, sampleId }: ScoreNoticeProps) {
  const { t } = useTranslation();
  const refusal = scores.refusals[sampleId];
  if (refusal) {
    const isLate = refusal === 'session-not-open';
    return (
      <Banner
        tone="error"
        icon={CircleAlert}
        title={t(isLate ? 'session.late.title' : 'session.sync.notSynced')}
        message={t(isLate ? 'session.late.message' : `errors.${refusal}`)}
      />
    );
  }
  if (status === 'open') {
    return null;
  }
  const missingState = scores.completeStatus === 'ready' ? 'unsubmitted' : 'notLoaded';
  const state = scores.submittedIds.includes(sampleId) ? 'submitted' : missingState;
  return (
    <Banner
      tone="neutral"
      icon={Lock}
      title={t(status === 'closed' ? 'session.locked.closed' : 'session.locked.revealed')}
      message={t(`session.locked.${state}`)}
    />
  );
}
