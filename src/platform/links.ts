import { Linking } from 'react-native';

import type { LinkMonitor } from './services';

export const links: LinkMonitor = {
  getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
