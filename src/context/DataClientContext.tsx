import { useEffect, useState, type PropsWithChildren } from 'react';

import { createDataClient, type DataClient } from '../data/dataClient';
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

export function DataClientProvider({ userId, isActive, children }: DataClientProviderProps) {
  const services = useServices();
  const [client] = useState(() => createDataClient(services, userId));
  useEffect(() => (isActive ? client.start() : undefined), [client, isActive]);
  return <DataClientContext value={client}>{children}</DataClientContext>;
}
