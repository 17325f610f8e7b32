import { onAuthStateChanged, reload, signOut, type Auth } from 'firebase/auth';
import { createStore } from 'zustand/vanilla';

import { getErrorCode } from '../../domain/errors';
import type { Services, Unsubscribe } from '../platform/services';
import { reauthenticate } from './authRequests';
import type { CallFunction } from './callables';
import { isRefusal } from './firebaseErrors';
import { OutboxStorage } from './outbox/outboxStorage';
import { clearOtherCaches } from './store/cacheStorage';
import { clearStoredValues } from './storedValue';

const LAST_USER_KEY = 'v1/lastUser';

interface AccountUser {
  userId: string;
  email: string;
}

/**
 * `expired` means that the sign-in ended without the user signing out, and `deleted` that the user
 * has just deleted their account.
 */
export type AccountState =
  | { status: 'loading' | 'signedOut' | 'deleted'; user: null }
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
  /** The user whose `deleteAccount` call may have succeeded without a response. */
  private deletingUserId: string | null = null;

  constructor(services: Services) {
    this.services = services;
  }

  start(): Unsubscribe {
    const restored = this.restoreLastUser();
    return onAuthStateChanged(this.services.firebase.auth, firebaseUser => {
      const user = firebaseUser && { userId: firebaseUser.uid, email: firebaseUser.email ?? '' };
      void restored.then(() => (user ? this.handleSignIn(user) : this.handleSignInEnd()));
    });
  }

  /** Clears the user's cache and keeps their outbox. */
  signOut(): Promise<void> {
    return this.endSignIn('signedOut');
  }

  /** Renews the sign-in, as `deleteAccount` requires. */
  async confirmPassword(password: string): Promise<void> {
    const { auth } = this.services.firebase;
    try {
      await reauthenticate(auth, password);
    } catch (error) {
      if (this.deletingUserId && auth.currentUser && getErrorCode(error) === 'wrong-password') {
        // If an earlier call did delete the account, this makes the SDK sign the user out.
        void reload(auth.currentUser).catch(() => {});
      }
      throw error;
    }
  }

  /** Deletes the account on the server, then everything stored for `userId` on this phone. */
  async deleteAccount(userId: string, callFunction: CallFunction): Promise<void> {
    this.deletingUserId = userId;
    try {
      await callFunction('deleteAccount', null);
    } catch (error) {
      if (isRefusal(getErrorCode(error))) {
        this.deletingUserId = null;
      }
      throw error;
    }
    await this.clearDeletedUser(userId);
  }

  private async clearDeletedUser(userId: string): Promise<void> {
    await this.endSignIn('deleted');
    const outbox = new OutboxStorage(this.services.storage.outbox, userId);
    const { entries, unreadablePaths } = await outbox.readEntries();
    const paths = [...entries.map(([path]) => path), ...unreadablePaths];
    await Promise.all(paths.map(path => outbox.removeEntry(path)));
    await clearStoredValues(this.services.storage.settings, userId);
  }

  private async endSignIn(status: 'signedOut' | 'deleted'): Promise<void> {
    const { firebase, storage } = this.services;
    await storage.settings.removeItem(LAST_USER_KEY);
    this.deletingUserId = null;
    this.state.setState({ status, user: null });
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

  private async handleSignInEnd(): Promise<void> {
    const { status, user } = this.state.getState();
    if (user && user.userId === this.deletingUserId) {
      await this.clearDeletedUser(user.userId);
    } else if (user) {
      this.state.setState({ status: 'expired', user });
    } else if (status === 'loading') {
      this.state.setState({ status: 'signedOut', user });
    }
  }

  private async handleSignIn(user: AccountUser): Promise<void> {
    const { storage } = this.services;
    const previousUser = this.state.getState().user;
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
