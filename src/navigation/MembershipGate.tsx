import { StyleSheet } from 'react-native';

import type { Member } from '../../domain/documents';
import { AccountDeletionProgress } from '../components/auth/AccountDeletionProgress';
import { SignOutButton } from '../components/auth/SignOutButton';
import { QueryFallback } from '../components/QueryFallback';
import { Screen } from '../components/Screen';
import { SheetHost } from '../components/SheetHost';
import { useDataClient } from '../context/DataClientContext';
import { MembershipEndContext } from '../context/MembershipEndContext';
import { MemberContext } from '../context/MemberContext';
import { useMembershipEnd } from '../hooks/auth/useMembershipEnd';
import { useInviteConflict } from '../hooks/auth/useInviteConflict';
import { useRoleChangeToast } from '../hooks/team/useRoleChangeToast';
import { useCompanyPrefetch } from '../hooks/useCompanyPrefetch';
import { useDocument } from '../hooks/useDocument';
import { CompanySetupScreen } from '../screens/CompanySetupScreen';
import { MemberNavigator } from './MemberNavigator';

/** Each `SheetHost` is below the contexts that its sheets read. */
export function MembershipGate() {
  const client = useDataClient();
  const { document: member, status } = useDocument('members', client.userId);
  const { reason, endMembership } = useMembershipEnd(member?.companyId);
  useInviteConflict({ isMember: !!member, isInSetup: !member && status === 'ready' });

  function renderContent() {
    if (member) {
      return <MemberApp key={member.companyId} member={member} />;
    }
    if (reason === 'accountDeletion') {
      return <AccountDeletionProgress />;
    }
    if (status === 'ready') {
      return (
        <SheetHost>
          <CompanySetupScreen wasRemoved={reason === 'removal'} />
        </SheetHost>
      );
    }
    return (
      <Screen isScrollable contentStyle={styles.fallback}>
        <QueryFallback status={status} />
        {status !== 'loading' && <SignOutButton />}
      </Screen>
    );
  }

  return <MembershipEndContext value={endMembership}>{renderContent()}</MembershipEndContext>;
}

function MemberApp({ member }: { member: Member }) {
  useCompanyPrefetch(member);
  useRoleChangeToast(member.role);
  return (
    <MemberContext value={member}>
      <SheetHost>
        <MemberNavigator />
      </SheetHost>
    </MemberContext>
  );
}

const styles = StyleSheet.create({
  // Leaves the height of the header that the first screen will have.
  fallback: { paddingTop: 76 },
});
