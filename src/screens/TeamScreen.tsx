import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { canManageTeam } from '../../domain/permissions';
import { FloatingButton } from '../components/FloatingButton';
import { QueryFallback } from '../components/QueryFallback';
import { Screen } from '../components/Screen';
import { TabHeader } from '../components/TabHeader';
import { InviteSheet } from '../components/team/InviteSheet';
import { TeamList } from '../components/team/TeamList';
import { useMember } from '../context/MemberContext';
import { useTeam } from '../hooks/team/useTeam';
import { useDocument } from '../hooks/useDocument';
import { useIsOnline } from '../hooks/useIsOnline';
import { joinDetails } from '../i18n/labels';

export function TeamScreen() {
  const { t } = useTranslation();
  const member = useMember();
  const isOnline = useIsOnline();
  const companyName = useDocument('companies', member.companyId).document?.name ?? '';
  const { status, members, items } = useTeam();
  const [isInviting, setIsInviting] = useState(false);
  const canInvite = canManageTeam(member) && status === 'ready';
  const subtitle = joinDetails(
    companyName,
    status === 'ready' && t('counts.members', { count: members.length }),
  );

  return (
    <Screen
      isScrollable={status !== 'ready'}
      header={<TabHeader title={t('tabs.team')} subtitle={subtitle} />}
      floatingButton={
        canInvite && (
          <FloatingButton
            icon={UserPlus}
            label={t('team.invite.action')}
            disabled={!isOnline}
            onPress={() => setIsInviting(true)}
          />
        )
      }
    >
      {status === 'ready' ? (
        <TeamList items={items} members={members} companyName={companyName} />
      ) : (
        <QueryFallback status={status} />
      )}
      <InviteSheet
        isVisible={isInviting && canInvite}
        companyName={companyName}
        onDismiss={() => setIsInviting(false)}
      />
    </Screen>
  );
}
