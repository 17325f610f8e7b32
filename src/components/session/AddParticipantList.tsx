import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Member, Session } from '../../../domain/documents';
import { isParticipant } from '../../../domain/permissions';
import { useMember } from '../../context/MemberContext';
import { queryMembers } from '../../data/queries';
import { useAddParticipant } from '../../hooks/session/useAddParticipant';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useQuery } from '../../hooks/useQuery';
import { spacing } from '../../theme/tokens';
import { Avatar } from '../Avatar';
import { ROLE_TONES } from '../Badge';
import { Button } from '../Button';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { SectionHeader } from '../SectionHeader';

/** The members who are not cupping yet, each with a button that adds them. */
export function AddParticipantList({ session }: { session: Session }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { documents: members } = useQuery(queryMembers(useMember()));
  const candidates = members.filter(member => !isParticipant(member, session));
  if (candidates.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader
        variant="titleMedium"
        title={t('session.cuppers.addTitle')}
        hint={isOnline ? undefined : t('common.needsConnection')}
      />
      <Card variant="list">
        {candidates.map(member => (
          <AddParticipantRow key={member.userId} sessionId={session.id} member={member} />
        ))}
      </Card>
    </>
  );
}

function AddParticipantRow({ sessionId, member }: { sessionId: string; member: Member }) {
  const { t } = useTranslation();
  const addition = useAddParticipant(sessionId, member.userId);
  return (
    <ListRow
      leading={<Avatar name={member.displayName} tone={ROLE_TONES[member.role]} />}
      title={member.displayName}
      subtitle={t(`roles.${member.role}`)}
      trailing={
        <Button
          {...addition}
          variant="text"
          label={t('common.add')}
          aria-label={t('session.cuppers.add', { name: member.displayName })}
        />
      }
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({ row: { paddingRight: spacing.xs } });
