import { getLocales } from 'react-native-localize';

import { appState } from './appState';
import { DatePicker } from './DatePicker';
import { haptics } from './haptics';
import { keepAwake } from './keepAwake';
import { links } from './links';
import { createNetworkMonitor } from './network';
import type { FirebaseServices, Services } from './services';
import { sharing } from './sharing';
import { storage } from './storage';

export function createPhoneServices(firebase: FirebaseServices): Services {
  return {
    firebase,
    storage,
    network: createNetworkMonitor(),
    appState,
    links,
    haptics,
    keepAwake,
    sharing,
    DatePicker,
    deviceLanguageCode: getLocales()[0]?.languageCode ?? 'en',
  };
}
