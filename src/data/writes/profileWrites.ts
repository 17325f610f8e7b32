import { buildDefaults, getNextUpdatedAt } from '../../../domain/documentBuilders';
import type { DefaultsFields } from '../../../domain/formSchemas';
import type { DataClient } from '../dataClient';

export function saveDefaults(client: DataClient, fields: DefaultsFields): Promise<void> {
  const previous = client.queries.getDocument('defaults', client.userId);
  const updatedAt = getNextUpdatedAt(client.clock.getTime(), previous);
  return client.sender.submit({
    collection: 'defaults',
    document: buildDefaults(client.userId, fields, updatedAt),
  });
}

export function saveDisplayName(client: DataClient, displayName: string): Promise<void> {
  return client.sender.submit({
    collection: 'members',
    document: { id: client.userId, displayName },
  });
}
