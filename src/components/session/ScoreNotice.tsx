import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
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

/** Says that a score was refused, may be missing from this phone, or is locked. */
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
  const isLoaded = scores.completeStatus === 'ready';
  if (status === 'open') {
    return isLoaded ? null : (
      <Banner
        icon={CloudOff}
        title={t('session.notLoaded.title')}
        message={t('session.notLoaded.message')}
      />
    );
  }
  const missingState = isLoaded ? 'unsubmitted' : 'notLoaded';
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
