import { AppError } from '../../domain/errors';
import type { SampleSource } from '../../domain/sessionBuilder';
import type { DataClient } from './dataClient';
import { queryDocument } from './queries';
import { readQuery } from './readQuery';

async function readRequiredDocument<Name extends 'packs' | 'beans'>(
  client: DataClient,
  collection: Name,
  documentId: string,
) {
  const { documents, status } = await readQuery(client, queryDocument(collection, documentId));
  const [document] = documents;
  if (!document) {
    const code = status === 'ready' || status === 'denied' ? 'not-found' : 'unreachable';
    throw new AppError(code, `${collection}/${documentId} has no document; status is ${status}`);
  }
  return document;
}

/** Rejects if the pack or its bean is deleted, or is not cached and cannot be fetched. */
export async function readSampleSource(client: DataClient, packId: string): Promise<SampleSource> {
  const pack = await readRequiredDocument(client, 'packs', packId);
  return { pack, bean: await readRequiredDocument(client, 'beans', pack.beanId) };
}
