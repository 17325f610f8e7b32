import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import type { SessionStatus } from '../../../domain/documents';
import type { ErrorCode } from '../../../domain/errors';
import { Banner } from '../Banner';

interface ScoreNoticeProps {
  status: SessionStatus;
  isSubmitted: boolean;
  refusal: ErrorCode | undefined;
}

/** Says why a score was refused or, without a `refusal`, why it is locked. */
export function ScoreNotice({ status, isSubmitted, refusal }: ScoreNoticeProps) {
  const { t } = useTranslation();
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
  return (
    <Banner
      tone="neutral"
      icon={Lock}
      title={t(status === 'closed' ? 'session.locked.closed' : 'session.locked.revealed')}
      message={t(isSubmitted ? 'session.locked.submitted' : 'session.locked.unsubmitted')}
    />
  );
}
