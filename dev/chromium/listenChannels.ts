import type { BrowserContext } from 'playwright-core';
import { getCurrentPorts } from '../backend/currentEnvironment';
import { formatUrl } from '../environments';

const CHANNEL_PATH = '/google.firestore.v1.Firestore/Listen/channel';

/**
 * Records the Firestore listen channels of `context`, and returns a function that ends them. The
 * emulator keeps queueing messages for a closed page's channel, which slows every later write.
 */
export function trackListenChannels(context: BrowserContext): () => Promise<void> {
  const channelIds = new Set<string>();
  context.on('request', request => {
    const { pathname, searchParams } = new URL(request.url());
    const channelId = searchParams.get('SID');
    if (pathname === CHANNEL_PATH && channelId) channelIds.add(channelId);
  });

  return async () => {
    for (const channelId of channelIds) {
      const query = new URLSearchParams({ VER: '8', SID: channelId, RID: '1', TYPE: 'terminate' });
      const response = await fetch(
        `${formatUrl(getCurrentPorts().firestore)}${CHANNEL_PATH}?${query}`,
      );
      await response.body?.cancel();
    }
    channelIds.clear();
  };
}
