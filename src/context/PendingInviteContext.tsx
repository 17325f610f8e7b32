import { useEffect, useState, type PropsWithChildren } from 'react';
import { useStore } from 'zustand';

import {
  createPendingInviteStore,
  subscribeToInviteLinks,
  type PendingInviteState,
  type PendingInviteStore,
} from '../data/pendingInvite';
import { createRequiredContext } from './requiredContext';
import { useServices } from './ServicesContext';

const [PendingInviteContext, usePendingInviteStore] =
  createRequiredContext<PendingInviteStore>('PendingInviteContext');

export function PendingInviteProvider({ children }: PropsWithChildren) {
  const { storage, links } = useServices();
  const [store] = useState(() => createPendingInviteStore(storage.settings));
  useEffect(() => subscribeToInviteLinks(store, links), [store, links]);
  return <PendingInviteContext value={store}>{children}</PendingInviteContext>;
}

export function usePendingInvite(): PendingInviteState {
  return useStore(usePendingInviteStore());
}
