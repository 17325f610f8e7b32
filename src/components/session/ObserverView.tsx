import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';

import type { Session } from '../../../domain/documents';
import { canAddParticipants } from '../../../domain/permissions';
import { useMember } from '../../context/MemberContext';
import { useAddParticipant } from '../../hooks/session/useAddParticipant';
import { Banner } from '../Banner';
import { Screen } from '../Screen';
import { CompareButton } from './CompareButton';
import { SessionHeader } from './SessionHeader';
import { SessionStatusBar } from './SessionStatusBar';
import { TableOverview } from './TableOverview';

/** A started session as a chief or owner sees it when they are not a participant. */
export function ObserverView({ session }: { session: Session }) {
  const { t } = useTranslation();
  const member = useMember();
  const join = useAddParticipant(session.id, member.userId);
  const canJoin = canAddParticipants(member, session);
  return (
    <Screen
      isScrollable
      header={<SessionHeader session={session} />}
      footer={<CompareButton sessionId={session.id} />}
      testID="session-screen"
    >
      <SessionStatusBar session={session} />
      <Banner
        tone="neutral"
        icon={Info}
        title={t('session.observer.title')}
        message={canJoin && join.disabled ? t('common.needsConnection') : undefined}
        action={canJoin ? { ...join, label: t('session.observer.join') } : undefined}
      />
      <TableOverview session={session} />
    </Screen>
  );
}
