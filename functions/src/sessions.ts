import type { Transaction } from 'firebase-admin/firestore';
import * as v from 'valibot';

import { getNextUpdatedAt } from '../../domain/documentBuilders';
import type { Session } from '../../domain/documents';
import { MAX_PARTICIPANT_COUNT } from '../../domain/limits';
import { canAddParticipants, canDeleteSession, isChiefOrOwner } from '../../domain/permissions';
import { isActionPermitted, SESSION_TRANSITIONS } from '../../domain/sessionTransitions';
import { calculateMeanTotal } from '../../domain/statistics';
import {
  findCompanyDocument,
  requireCompanyDocument,
  requirePermission,
  runMemberTransaction,
} from './shared/access';
import { defineCallable, idSchema } from './shared/callable';
import { CASCADE_OPTIONS, deleteCascade } from './shared/cascade';
import { buildQuery, findDocuments, getReference, setDocument } from './shared/database';
import { createError } from './shared/errors';

const sessionRequestSchema = v.object({ sessionId: idSchema });

function getSessionFilter(session: Session) {
  return { companyId: session.companyId, sessionId: session.id };
}

function createStateError(session: Session) {
  return createError('session-state-changed', `Session ${session.id} is ${session.status}.`);
}

export function updateSession(
  transaction: Transaction,
  session: Session,
  changes: Partial<Session>,
): void {
  const updatedAt = getNextUpdatedAt(Date.now(), session);
  setDocument(transaction, 'sessions', { ...session, ...changes, updatedAt });
}

async function discloseSamples(transaction: Transaction, session: Session, viewerIds: string[]) {
  for (const sample of await findDocuments(transaction, 'samples', getSessionFilter(session))) {
    setDocument(transaction, 'samples', { ...sample, concealed: false, viewerIds });
  }
}

/** A participant without a submitted score gets no entry. */
async function calculateMeanTotals(transaction: Transaction, session: Session) {
  const scores = await findDocuments(transaction, 'scores', getSessionFilter(session));
  const meanTotals: Session['meanTotals'] = {};
  for (const userId of session.participantIds) {
    const meanTotal = calculateMeanTotal(scores.filter(score => score.userId === userId));
    if (meanTotal !== null) {
      meanTotals[userId] = meanTotal;
    }
  }
  return meanTotals;
}

/** `prepareChanges` returns the session fields that change together with `status`. */
function defineTransition(
  action: 'reveal' | 'close' | 'reopen',
  prepareChanges?: (transaction: Transaction, session: Session) => Promise<Partial<Session>>,
) {
  const { from, to } = SESSION_TRANSITIONS[action];
  return defineCallable(`${action}Session`, sessionRequestSchema, ({ sessionId }, caller) =>
    runMemberTransaction(caller.uid, async context => {
      const { transaction, member } = context;
      const session = await requireCompanyDocument(context, 'sessions', sessionId);
      requirePermission(member, isActionPermitted(member, session, action));
      if (session.status === to) return;
      if (session.status !== from) throw createStateError(session);
      const changes = await prepareChanges?.(transaction, session);
      updateSession(transaction, session, { ...changes, status: to });
    }),
  );
}

export const revealSession = defineTransition('reveal', async (transaction, session) => {
  const meanTotals = await calculateMeanTotals(transaction, session);
  await discloseSamples(transaction, session, session.participantIds);
  return { meanTotals, concealed: false };
});

export const closeSession = defineTransition('close');

export const reopenSession = defineTransition('reopen', async () => ({ meanTotals: {} }));

export const addParticipants = defineCallable(
  'addParticipants',
  v.object({ ...sessionRequestSchema.entries, userIds: v.pipe(v.array(idSchema), v.nonEmpty()) }),
  ({ sessionId, userIds }, caller) =>
    runMemberTransaction(caller.uid, async context => {
      const { transaction, member } = context;
      const session = await requireCompanyDocument(context, 'sessions', sessionId);
      requirePermission(member, isChiefOrOwner(member));
      const addedIds = [...new Set(userIds)].filter(id => !session.participantIds.includes(id));
      if (addedIds.length === 0) return;
      if (!canAddParticipants(member, session)) throw createStateError(session);

      const participantIds = [...session.participantIds, ...addedIds];
      if (participantIds.length > MAX_PARTICIPANT_COUNT) {
        throw createError(
          'participant-limit',
          `${participantIds.length} participants exceed the limit of ${MAX_PARTICIPANT_COUNT}.`,
        );
      }
      await Promise.all(addedIds.map(id => requireCompanyDocument(context, 'members', id)));
      if (!session.concealed) {
        await discloseSamples(transaction, session, participantIds);
      }
      updateSession(transaction, session, { participantIds, shared: true });
    }),
);

export const deleteSession = defineCallable(
  'deleteSession',
  sessionRequestSchema,
  async ({ sessionId }, caller) => {
    const cascade = await runMemberTransaction(caller.uid, async context => {
      const { member } = context;
      const session = await findCompanyDocument(context, 'sessions', sessionId);
      requirePermission(member, !session || canDeleteSession(member, session));
      return {
        parents: session ? [getReference('sessions', sessionId)] : [],
        dependents: (['scores', 'participants', 'samples'] as const).map(name =>
          buildQuery(name, { companyId: member.companyId, sessionId }),
        ),
      };
    });
    await deleteCascade(cascade);
  },
  CASCADE_OPTIONS,
);
