import { useTranslation } from 'react-i18next';

import type { Session } from '../../../domain/documents';
import { canAddParticipants } from '../../../domain/permissions';
import type { CupperProgress } from '../../../domain/sessionProgress';
import { useMember } from '../../context/MemberContext';
import { getMemberLabel } from '../../i18n/labels';
import { Avatar } from '../Avatar';
import { Badge, ROLE_TONES } from '../Badge';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';
import { AddParticipantList } from './AddParticipantList';

interface CuppersSheetProps {
  session: Session;
  cuppers: CupperProgress[];
  isVisible: boolean;
  onDismiss(): void;
}

export function CuppersSheet({ session, cuppers, ...sheetProps }: CuppersSheetProps) {
  const { t } = useTranslation();
  const currentMember = useMember();
  return (
    <Sheet {...sheetProps} title={t('session.cuppers.title')}>
      <Card variant="list">
        {cuppers.map(({ member: { userId, displayName, role }, submittedCount, isDone }) => (
          <ListRow
            key={userId}
            leading={<Avatar name={displayName} tone={ROLE_TONES[role]} />}
            title={getMemberLabel(t, displayName, userId === currentMember.userId)}
            subtitle={t('session.progress.samples', {
              done: submittedCount,
              total: session.sampleIds.length,
            })}
            trailing={isDone && <Badge label={t('session.cuppers.done')} tone="tertiary" />}
          />
        ))}
      </Card>
      {canAddParticipants(currentMember, session) && <AddParticipantList session={session} />}
    </Sheet>
  );
}
