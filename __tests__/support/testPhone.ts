import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { signInWithEmailAndPassword } from 'firebase/auth';
import { disableNetwork, doc, enableNetwork, getDocFromServer } from 'firebase/firestore';
import { createStore } from 'zustand/vanilla';
import { getCurrentPorts } from '../../dev/backend/currentEnvironment';
import { createNetworkControls, startNetworkProxy } from '../../dev/backend/networkProxy';
import { connectEmulators, EMULATOR_OPTIONS } from '../../dev/emulatorConnection';
import type { Credentials } from '../../dev/fixtures/accounts';
import { registerPhone } from '../../dev/openPhones';
import { waitForIdle } from '../../src/data/idle';
import { createFirebaseServices } from '../../src/platform/firebaseServices';
import type { Services } from '../../src/platform/services';
import { createEmitter } from './emitter';
import { createRecordingServices, DATE_PICKER_TEST_ID, TestDatePicker } from './fakeServices';
import { closeFirebase } from './firebaseClient';
import { streamCorruptions } from './firestoreLog';
import { createMemoryDatabase } from './memoryStorage';

/** `fetch` reuses a closed keep-alive socket until the event loop has delivered the close. */
const SOCKET_CLOSE_DELAY_MS = 20;

export interface TestPhoneOptions {
  /** Signs this account in before the first launch. */
  user?: Credentials;
  languageCode?: string;
  /** The link that the first launch opens. */
  initialUrl?: string;
}

/** Returns a phone with its own storage, Firebase app and network. It closes after the test. */
export async function createTestPhone({ user, languageCode, initialUrl }: TestPhoneOptions = {}) {
  const id = randomUUID();
  const proxy = await startNetworkProxy(getCurrentPorts());
  const databases = {
    auth: createMemoryDatabase(),
    settings: createMemoryDatabase(),
    cache: createMemoryDatabase(),
    outbox: createMemoryDatabase(),
  };
  const recording = createRecordingServices();
  const connectionChanges = createEmitter<boolean>();
  const foregroundChanges = createEmitter<boolean>();
  const openedLinks = createEmitter<string>();
  /** `services` is null while the app's process is not running. */
  const processStore = createStore(() => ({ services: null as Services | null }));
  let processController = new AbortController();
  let isConnected = true;

  function createServices(launchUrl?: string): Services {
    processController = new AbortController();
    const { signal } = processController;
    const firebase = createFirebaseServices({
      configuration: EMULATOR_OPTIONS,
      authStorage: databases.auth.open(),
      appName: id,
    });
    return {
      ...recording.services,
      firebase: connectEmulators(firebase, proxy.ports),
      storage: {
        settings: databases.settings.open(signal),
        cache: databases.cache.open(signal),
        outbox: databases.outbox.open(signal),
      },
      network: {
        subscribe(listener) {
          listener(isConnected);
          return connectionChanges.subscribe(listener);
        },
      },
      appState: foregroundChanges,
      links: { getInitialUrl: async () => launchUrl ?? null, subscribe: openedLinks.subscribe },
      DatePicker: TestDatePicker,
      deviceLanguageCode: languageCode ?? 'en',
    };
  }

  async function endProcess() {
    const { services } = processStore.getState();
    if (!services) return;
    processController.abort();
    act(() => processStore.setState({ services: null }));
    await closeFirebase(services.firebase);
    await sleep(SOCKET_CLOSE_DELAY_MS);
  }

  // After a corrupt frame, the SDK would wait about a minute before it listens again.
  const unsubscribeFromCorruptions = streamCorruptions.subscribe(() => {
    const firestore = processStore.getState().services?.firebase.firestore;
    if (firestore && isConnected) {
      void disableNetwork(firestore);
      void enableNetwork(firestore);
    }
  });

  const phone = {
    id,
    databases,
    processStore,
    recorded: recording.recorded,
    network: createNetworkControls(proxy, async nextIsConnected => {
      if (nextIsConnected === isConnected) return;
      isConnected = nextIsConnected;
      act(() => connectionChanges.emit(isConnected));
    }),
    get services() {
      return processStore.getState().services;
    },
    /** Queries limited to this phone's app. */
    get screen() {
      return within(screen.getByTestId(id));
    },
    /**
     * Resolves once the emulator has registered the listeners started so far, which it does in
     * order. A listener can miss a commit that occurs during its registration.
     */
    async waitForListeners() {
      await waitForIdle();
      await getDocFromServer(doc(phone.services.firebase.firestore, 'beans', randomUUID()));
    },
    setForeground: (isForeground: boolean) => act(() => foregroundChanges.emit(isForeground)),
    openLink: (url: string) => act(() => openedLinks.emit(url)),
    pickDate: (date: Date) =>
      fireEvent(phone.screen.getByTestId(DATE_PICKER_TEST_ID), 'confirm', date),
    launch: (launchUrl?: string) =>
      act(() => processStore.setState({ services: createServices(launchUrl) })),
    /** Ends the process without warning: only what is already in storage remains. */
    async kill() {
      const networkState = proxy.getState();
      proxy.setState('cut');
      await endProcess();
      proxy.setState(networkState);
    },
    async restart() {
      await phone.kill();
      phone.launch();
    },
    async close() {
      unsubscribeFromCorruptions();
      // A clean close of the streams prevents the CANCELLED commit described in `writeDocuments`.
      proxy.setState('open');
      await endProcess();
      proxy.close();
    },
  };

  registerPhone(phone);
  phone.launch(initialUrl);
  if (user) {
    await signInWithEmailAndPassword(phone.services.firebase.auth, user.email, user.password);
  }
  return phone;
}

export type TestPhone = Awaited<ReturnType<typeof createTestPhone>>;
