import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
import { indexedDBLocalPersistence, initializeAuth } from 'firebase/auth';
import { getFunctions } from 'firebase/functions';
import { createFirestore } from '../../src/platform/firestore';
import type { Services, Unsubscribe } from '../../src/platform/services';
import { connectEmulators, EMULATOR_OPTIONS } from '../emulatorConnection';
import type { EmulatorPorts } from '../environments';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserSharing } from './browserSharing';

function subscribeToEvents(target: EventTarget, types: string[], handler: () => void): Unsubscribe {
  const controller = new AbortController();
  for (const type of types) target.addEventListener(type, handler, { signal: controller.signal });
  return () => controller.abort();
}

function createBrowserFirebase() {
  const app = initializeApp(EMULATOR_OPTIONS);
  return {
    auth: initializeAuth(app, { persistence: indexedDBLocalPersistence }),
    firestore: createFirestore(app),
    functions: getFunctions(app),
  };
}

export function createBrowserServices(ports: EmulatorPorts): Services {
  return {
    firebase: connectEmulators(createBrowserFirebase(), ports),
    storage: {
      settings: createAsyncStorage('settings'),
      cache: createAsyncStorage('cache'),
      outbox: createAsyncStorage('outbox'),
    },
    network: {
      subscribe(listener) {
        listener(navigator.onLine);
        return subscribeToEvents(window, ['online', 'offline'], () => listener(navigator.onLine));
      },
    },
    appState: {
      subscribe: listener =>
        subscribeToEvents(document, ['visibilitychange'], () => listener(!document.hidden)),
    },
    links: {
      getInitialUrl: async () => new URLSearchParams(location.search).get('link'),
      subscribe: () => () => {},
    },
    haptics: { trigger() {} },
    keepAwake: { activate() {}, deactivate() {} },
    sharing: browserSharing,
    DatePicker: BrowserDatePicker,
    deviceLanguageCode: new Intl.Locale(navigator.language).language,
  };
}
