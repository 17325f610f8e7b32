import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import type { Session } from '../../../domain/documents';
import { isActionPermitted } from '../../../domain/sessionTransitions';
import { useMember } from '../../context/MemberContext';
import type { OwnScoreSummary } from '../../data/ownScores';
import { Banner } from '../Banner';

interface ScoreNoticeProps {
  session: Session;
  scores: OwnScoreSummary;
  sampleId: string;
}

/** Says that a score was refused, may be missing from this phone, or is locked. */
export function ScoreNotice({ session, scores, sampleId }: ScoreNoticeProps) {
  const { t } = useTranslation();
  const member = useMember();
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
  if (session.status === 'open') {
    return isLoaded ? null : (
      <Banner
        tone="secondary"
        icon={CloudOff}
        title={t('session.notLoaded.title')}
        message={t('session.notLoaded.message')}
      />
    );
  }
  const lockedStatus = session.status === 'closed' ? 'closed' : 'revealed';
  function getLockedMessage(): string {
    if (!scores.submittedIds.includes(sampleId)) {
      return t(isLoaded ? 'session.locked.unsubmitted' : 'session.locked.notLoaded');
    }
    return isActionPermitted(member, session, 'reopen')
      ? t(`session.locked.reopenHints.${lockedStatus}`)
      : t('session.locked.submitted');
  }

  return (
    <Banner
      tone="neutral"
      icon={Lock}
      title={t(`session.locked.${lockedStatus}`)}
      message={getLockedMessage()}
    />
  );
}
