import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import { parseInviteCode } from '../../domain/inviteCode';
import type { KeyValueStorage, LinkMonitor, Unsubscribe } from '../platform/services';

export interface PendingInviteState {
  /** A new object each time that a code arrives, also when it is the same code. */
  invite: { code: string } | null;
  setCode(code: string): void;
  clearInvite(): void;
}

export type PendingInviteStore = ReturnType<typeof createPendingInviteStore>;

const FORMAT_VERSION = 1;

/** Keeps an invite code on the phone until it is used or discarded. */
export function createPendingInviteStore(storage: KeyValueStorage) {
  return createStore<PendingInviteState>()(
    persist(
      set => ({
        invite: null,
        setCode: code => set({ invite: { code } }),
        clearInvite: () => set({ invite: null }),
      }),
      {
        name: 'pendingInvite',
        version: FORMAT_VERSION,
        storage: createJSONStorage(() => storage),
        skipHydration: true,
      },
    ),
  );
}

/** Loads the stored code, then replaces it with that of each invite link that opens the app. */
export function subscribeToInviteLinks(store: PendingInviteStore, links: LinkMonitor): Unsubscribe {
  const hydration = store.persist.rehydrate();

  async function handleUrl(url: string | null): Promise<void> {
    const code = url && parseInviteCode(url);
    if (code) {
      await hydration;
      store.getState().setCode(code);
    }
  }

  void links.getInitialUrl().then(handleUrl);
  return links.subscribe(handleUrl);
}
