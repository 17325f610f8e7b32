import * as v from 'valibot';

import { buildBean, buildOwnership, buildPack } from '../../../domain/documentBuilders';
import type { Bean, BeanFields, Pack, PackFields, Sample } from '../../../domain/documents';
import { AppError } from '../../../domain/errors';
import { beanSchema } from '../../../domain/formSchemas';
import { isCreator, type Actor } from '../../../domain/permissions';
import type { DataClient } from '../dataClient';
import { getMutationSamples } from '../outbox/mutations';
import { BEAN_SAMPLE_PAGE_SIZE, queryBeanPacks, queryBeanSamples } from '../queries';

// The user's own documents go through the outbox. Another member's go through a callable.

export async function saveBean(
  client: DataClient,
  actor: Actor,
  beanId: string,
  fields: BeanFields,
  archived: boolean,
): Promise<void> {
  const previous = client.queries.getDocument('beans', beanId);
  if (previous && !isCreator(actor, previous)) {
    await client.callFunction('updateBean', { beanId, fields, archived });
    return;
  }
  const ownership = buildOwnership(beanId, actor, client.clock.getTime(), previous);
  const document = buildBean(ownership, fields, archived);
  await client.sender.submit({ collection: 'beans', document, isNew: !previous });
  if (!previous) {
    await client.queries.markComplete(queryBeanPacks(actor, beanId));
    await client.queries.markComplete(queryBeanSamples(actor, beanId, BEAN_SAMPLE_PAGE_SIZE));
  }
}

export function setBeanArchived(
  client: DataClient,
  actor: Actor,
  bean: Bean,
  archived: boolean,
): Promise<void> {
  return saveBean(client, actor, bean.id, v.parse(beanSchema, bean), archived);
}

/** The server cannot check these before a deletion, because it does not have them yet. */
function listPendingSamples({ outbox }: DataClient): Sample[] {
  return [...outbox.entries.values()].flatMap(({ mutation }) => getMutationSamples(mutation));
}

export async function deleteBean(client: DataClient, beanId: string): Promise<void> {
  if (listPendingSamples(client).some(sample => sample.beanId === beanId)) {
    throw new AppError('bean-in-use', `An unsent sample refers to bean ${beanId}`);
  }
  await client.callFunction('deleteBean', { beanId });
  await client.outbox.discardEntries(
    ({ document }) =>
      document.id === beanId || ('beanId' in document && document.beanId === beanId),
  );
  await client.queries.purge('packs', pack => pack.beanId === beanId);
}

/** Copies an edited pack's code and roast date into the samples that have not been sent yet. */
async function updatePendingSamples(
  client: DataClient,
  { id, packCode, roastDate }: Pack,
): Promise<void> {
  for (const { mutation } of client.outbox.entries.values()) {
    if (
      mutation.collection === 'sessions' &&
      mutation.samples?.some(sample => sample.packId === id)
    ) {
      const samples = mutation.samples.map(sample =>
        sample.packId === id ? { ...sample, packCode, roastDate } : sample,
      );
      await client.outbox.enqueue({ ...mutation, samples });
    }
  }
}

export async function savePack(
  client: DataClient,
  actor: Actor,
  key: { beanId: string; packId: string },
  fields: PackFields,
): Promise<void> {
  const { beanId, packId } = key;
  const previous = client.queries.getDocument('packs', packId);
  if (previous && !isCreator(actor, previous)) {
    await client.callFunction('updatePack', { packId, fields });
    return;
  }
  const knownPacks = client.queries.getResult(queryBeanPacks(actor, beanId)).documents;
  const isKnownCode = knownPacks.some(
    pack => pack.id !== packId && pack.packCode === fields.packCode,
  );
  if (isKnownCode && !client.connection.isOnline) {
    throw new AppError('pack-code-taken', `packCode ${fields.packCode} exists in bean ${beanId}`);
  }
  const document = buildPack(
    buildOwnership(packId, actor, client.clock.getTime(), previous),
    beanId,
    fields,
  );
  // The samples go first, because their session is sent as soon as the pack is accepted.
  await updatePendingSamples(client, document);
  try {
    await client.sender.submit({ collection: 'packs', document, isNew: !previous });
  } catch (error) {
    await updatePendingSamples(client, previous ?? document);
    throw error;
  }
}

export async function deletePack(client: DataClient, packId: string): Promise<void> {
  if (listPendingSamples(client).some(sample => sample.packId === packId)) {
    throw new AppError('pack-in-use', `An unsent sample refers to pack ${packId}`);
  }
  await client.callFunction('deletePack', { packId });
  await client.outbox.discardEntries(({ document }) => document.id === packId);
}
