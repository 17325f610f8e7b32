import { Portal } from 'react-native-paper';

import type { Member } from '../../domain/documents';
import { QueryFallback } from '../components/QueryFallback';
import { Screen } from '../components/Screen';
import { useDataClient } from '../context/DataClientContext';
import { MemberContext } from '../context/MemberContext';
import { useCompanyPrefetch } from '../hooks/useCompanyPrefetch';
import { useDocument } from '../hooks/useDocument';
import { CompanySetupScreen } from '../screens/CompanySetupScreen';
import { MemberNavigator } from './MemberNavigator';

/** Each `Portal.Host` is below the contexts that its sheets read. */
export function MembershipGate() {
  const client = useDataClient();
  const { document: member, status } = useDocument('members', client.userId);

  if (member) {
    return <MemberApp key={member.companyId} member={member} />;
  }
  if (status === 'ready') {
    return (
      <Portal.Host>
        <CompanySetupScreen />
      </Portal.Host>
    );
  }
  return (
    <Screen>
      <QueryFallback status={status} onRetry={client.retry} />
    </Screen>
  );
}

function MemberApp({ member }: { member: Member }) {
  useCompanyPrefetch(member);
  return (
    <MemberContext value={member}>
      <Portal.Host>
        <MemberNavigator />
      </Portal.Host>
    </MemberContext>
  );
}
