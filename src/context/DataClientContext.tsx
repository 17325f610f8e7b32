import { useEffect, useState, type PropsWithChildren } from 'react';

import { createDataClient, type DataClient } from '../data/dataClient';
import { startWhenIdle } from '../data/idle';
import { createRequiredContext } from './requiredContext';
import { useServices } from './ServicesContext';

const [DataClientContext, useDataClient] = createRequiredContext<DataClient>('DataClientContext');

export { useDataClient };

interface DataClientProviderProps extends PropsWithChildren {
  /** Also pass it as `key`: a provider serves one user. */
  userId: string;
  /** While false, the client neither listens nor sends. */
  isActive: boolean;
}

/** Draws `children` from storage first, and only then connects, which blocks the thread. */
export function DataClientProvider({ userId, isActive, children }: DataClientProviderProps) {
  const services = useServices();
  const [client] = useState(() => createDataClient(services, userId));
  const [isLoaded, setIsLoaded] = useState(false);
  const shouldStart = isLoaded && isActive;

  useEffect(() => {
    void client.waitForLaunchData().then(() => setIsLoaded(true));
  }, [client]);
  useEffect(() => (shouldStart ? startWhenIdle(client.start) : undefined), [client, shouldStart]);

  return isLoaded ? <DataClientContext value={client}>{children}</DataClientContext> : null;
}
