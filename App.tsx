import { AccountProvider } from './src/context/AccountContext';
import { AppProviders } from './src/context/AppProviders';
import { PendingInviteProvider } from './src/context/PendingInviteContext';
import { AuthGate } from './src/navigation/AuthGate';
import type { Services } from './src/platform/services';

export function App({ services }: { services: Services }) {
  return (
    <AppProviders services={services}>
      <AccountProvider>
        <PendingInviteProvider>
          <AuthGate />
        </PendingInviteProvider>
      </AccountProvider>
    </AppProviders>
  );
}
