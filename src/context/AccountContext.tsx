import { useEffect, useState, type PropsWithChildren } from 'react';
import { useStore } from 'zustand';

import { Account, type AccountState } from '../data/account';
import { createRequiredContext } from './requiredContext';
import { useServices } from './ServicesContext';

const [AccountContext, useAccount] = createRequiredContext<Account>('AccountContext');

export { useAccount };

export function AccountProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const [account] = useState(() => new Account(services));
  useEffect(() => account.start(), [account]);
  return <AccountContext value={account}>{children}</AccountContext>;
}

export function useAccountState(): AccountState {
  return useStore(useAccount().state);
}
