import { onAuthStateChanged, signOut, type Auth } from 'firebase/auth';
import { createStore } from 'zustand/vanilla';

import type { Services, Unsubscribe } from '../platform/services';
import { clearOtherCaches } from './store/cacheStorage';

const LAST_USER_KEY = 'v1/lastUser';

export interface AccountUser {
  userId: string;
  email: string;
}

/** `expired` means that the sign-in ended without the user signing out. */
export type AccountState =
  | { status: 'loading' | 'signedOut'; user: null }
  | { status: 'signedIn' | 'expired'; user: AccountUser };

/** Asks for a new ID token. If the sign-in was revoked, the SDK signs the user out. */
export async function refreshSignIn(auth: Auth): Promise<void> {
  await auth.currentUser?.getIdToken(true).catch(() => {});
}

/**
 * Tracks who is signed in. It remembers the last user itself, because the SDK contacts the server
 * before it reports a stored sign-in, and a launch must not wait for that.
 */
export class Account {
  readonly state = createStore<AccountState>(() => ({ status: 'loading', user: null }));

  private readonly services: Services;

  constructor(services: Services) {
    this.services = services;
  }

  start(): Unsubscribe {
    const restored = this.restoreLastUser();
    return onAuthStateChanged(this.services.firebase.auth, firebaseUser => {
      const user = firebaseUser && { userId: firebaseUser.uid, email: firebaseUser.email ?? '' };
      void restored.then(() => this.handleUserChange(user));
    });
  }

  /** Clears the user's cache and keeps their outbox. */
  async signOut(): Promise<void> {
    const { firebase, storage } = this.services;
    await storage.settings.removeItem(LAST_USER_KEY);
    this.state.setState({ status: 'signedOut', user: null });
    await signOut(firebase.auth);
    await clearOtherCaches(storage.cache, null);
  }

  private async restoreLastUser(): Promise<void> {
    try {
      const json = await this.services.storage.settings.getItem(LAST_USER_KEY);
      if (json !== null) {
        this.state.setState({ status: 'signedIn', user: JSON.parse(json) as AccountUser });
      }
    } catch {
      // Without a readable entry, the launch waits for the SDK to report the user.
    }
  }

  private async handleUserChange(user: AccountUser | null): Promise<void> {
    const { storage } = this.services;
    const previousUser = this.state.getState().user;
    if (user === null) {
      this.state.setState(
        previousUser ? { status: 'expired', user: previousUser } : { status: 'signedOut', user },
      );
      return;
    }
    this.state.setState({ status: 'signedIn', user });
    if (user.userId !== previousUser?.userId) {
      // The next launch repeats whichever of these fails.
      await Promise.allSettled([
        storage.settings.setItem(LAST_USER_KEY, JSON.stringify(user)),
        clearOtherCaches(storage.cache, user.userId),
      ]);
    }
  }
}
