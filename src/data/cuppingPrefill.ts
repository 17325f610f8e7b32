import type { CalendarDate } from '../../domain/calendarDate';
import {
  findLastSession,
  getSessionSetup,
  getTablePackIds,
  suggestPackIds,
  suggestParticipantIds,
} from '../../domain/cuppingPrefill';
import { INITIAL_DEFAULTS } from '../../domain/documentBuilders';
import type { CuppingSetup, Session } from '../../domain/documents';
import { canEditDraft, isChiefOrOwner, isParticipant, type Actor } from '../../domain/permissions';
import type { DataClient } from './dataClient';
import {
  NO_SESSION_FILTERS,
  queryBeans,
  queryCreatorSamples,
  queryDocument,
  queryMembers,
  queryPacksInStock,
  querySessions,
  querySessionSamples,
  SESSION_PAGE_SIZE,
} from './queries';
import { readQuery } from './readQuery';
import type { QueryStatus } from './store/queryResult';
import type { QuerySpec } from './store/querySpec';

export interface PrefillRequest {
  draftId?: string;
  sourceSessionId?: string;
  packIds?: string[];
}

export interface CuppingPrefill {
  /** The draft or the repeated session. Absent when the form generates a title. */
  source?: Pick<Session, 'title' | 'date'>;
  /** Absent for today. */
  date?: CalendarDate;
  setup: CuppingSetup;
  isSetupFromDefaults: boolean;
  packIds: string[];
  /** The samples of the source session could not be read, so `packIds` is empty. */
  isTableMissing: boolean;
  blind: boolean;
  shared: boolean;
  participantIds: string[];
}

export type PrefillResult =
  { status: 'ready'; prefill: CuppingPrefill } | { status: Exclude<QueryStatus, 'ready'> };

async function readTablePackIds(
  client: DataClient,
  session: Session,
  samplesSpec: QuerySpec<'samples'> | null,
): Promise<string[]> {
  return samplesSpec
    ? getTablePackIds(session, (await readQuery(client, samplesSpec)).documents)
    : [];
}

async function readDefaults(client: DataClient) {
  const { documents, status } = await readQuery(client, queryDocument('defaults', client.userId));
  return { defaults: documents[0] ?? INITIAL_DEFAULTS, isKnown: status === 'ready' };
}

async function readSuggestedPackIds(
  client: DataClient,
  actor: Actor,
  sessions: readonly Session[],
) {
  const lastSession = findLastSession(actor, sessions);
  const [lastPackIds, packs, beans] = await Promise.all([
    lastSession
      ? readTablePackIds(client, lastSession, querySessionSamples(actor, lastSession))
      : [],
    readQuery(client, queryPacksInStock(actor)),
    readQuery(client, queryBeans(actor, false)),
  ]);
  return suggestPackIds(lastPackIds, packs.documents, beans.documents);
}

/** Never fails: offline, it uses what is cached. */
async function readNewPrefill(
  client: DataClient,
  actor: Actor,
  packIds: string[] | undefined,
): Promise<CuppingPrefill> {
  const [{ defaults, isKnown }, members, { documents: sessions }] = await Promise.all([
    readDefaults(client),
    readQuery(client, queryMembers(actor)),
    readQuery(client, querySessions(actor, NO_SESSION_FILTERS, SESSION_PAGE_SIZE)),
  ]);
  const sharedSession = sessions.find(session => session.shared && isParticipant(actor, session));
  return {
    setup: defaults,
    isSetupFromDefaults: isKnown,
    packIds: packIds ?? (await readSuggestedPackIds(client, actor, sessions)),
    isTableMissing: false,
    blind: false,
    shared: defaults.shareByDefault && isChiefOrOwner(actor),
    participantIds: suggestParticipantIds(actor, members.documents, sharedSession),
  };
}

async function readSessionPrefill(
  client: DataClient,
  actor: Actor,
  session: Session,
  samplesSpec: QuerySpec<'samples'> | null,
): Promise<CuppingPrefill> {
  const [{ defaults }, members, packIds] = await Promise.all([
    readDefaults(client),
    readQuery(client, queryMembers(actor)),
    readTablePackIds(client, session, samplesSpec),
  ]);
  const isTableLoaded = packIds.length === session.sampleIds.length;
  return {
    source: session,
    setup: getSessionSetup(session, defaults),
    isSetupFromDefaults: false,
    packIds: isTableLoaded ? packIds : [],
    isTableMissing: !isTableLoaded,
    blind: session.blind,
    shared: session.shared && isChiefOrOwner(actor),
    participantIds: suggestParticipantIds(
      actor,
      members.documents,
      session.shared ? session : undefined,
    ),
  };
}

async function readDraftPrefill(
  client: DataClient,
  actor: Actor,
  draft: Session,
): Promise<PrefillResult> {
  if (!canEditDraft(actor, draft)) {
    return { status: 'denied' };
  }
  const prefill = await readSessionPrefill(client, actor, draft, queryCreatorSamples(actor, draft));
  if (prefill.isTableMissing) {
    // Saving would replace samples that the user has not seen.
    return { status: 'unavailable' };
  }
  // A creator who became a barista can save a shared draft only with the same participants.
  const participantIds = isChiefOrOwner(actor) ? prefill.participantIds : draft.participantIds;
  return {
    status: 'ready',
    prefill: { ...prefill, date: draft.date, shared: draft.shared, participantIds },
  };
}

/** Reads the values that the cupping form starts with. */
export async function readCuppingPrefill(
  client: DataClient,
  actor: Actor,
  { draftId, sourceSessionId, packIds }: PrefillRequest,
): Promise<PrefillResult> {
  const sessionId = draftId ?? sourceSessionId;
  if (sessionId === undefined) {
    return { status: 'ready', prefill: await readNewPrefill(client, actor, packIds) };
  }
  const { documents, status } = await readQuery(client, queryDocument('sessions', sessionId));
  const [session] = documents;
  if (!session) {
    return { status: status === 'ready' ? 'denied' : status };
  }
  if (draftId !== undefined) {
    return readDraftPrefill(client, actor, session);
  }
  // Null while the session is concealed, even for its creator.
  const samplesSpec = querySessionSamples(actor, session);
  return {
    status: 'ready',
    prefill: await readSessionPrefill(client, actor, session, samplesSpec),
  };
}
