import { getDocumentPath, getPrerequisitePaths, type Mutation } from './mutations';
import type { OutboxEntry } from './outboxStorage';

/** The rules may read 20 documents for one commit, and a score's first write reads its sample. */
const MAX_SCORE_BATCH_SIZE = 14;

/** Mutations that share one commit. */
export type Batch = [Mutation, ...Mutation[]];

/**
 * Returns the earliest mutation that can be sent now. A score comes with the next scores of its
 * session, which the rules are likely to accept or refuse alike.
 */
export function findNextBatch(
  entries: ReadonlyMap<string, OutboxEntry>,
  sendingPaths: ReadonlySet<string>,
): Batch | null {
  // Packs go one at a time, because one may take the code that an earlier one gives up.
  const isSendingPack = [...sendingPaths].some(path =>
    path.startsWith(getDocumentPath('packs', '')),
  );
  const readyMutations = [...entries]
    .filter(
      ([path, { mutation, refusal }]) =>
        refusal === null &&
        !sendingPaths.has(path) &&
        !(mutation.collection === 'packs' && isSendingPack) &&
        !getPrerequisitePaths(mutation).some(prerequisite => entries.has(prerequisite)),
    )
    .map(([, entry]) => entry.mutation);

  const [first, ...others] = readyMutations;
  if (first?.collection !== 'scores') {
    return first ? [first] : null;
  }
  const sessionScores = others.filter(
    other => other.collection === 'scores' && other.document.sessionId === first.document.sessionId,
  );
  return [first, ...sessionScores.slice(0, MAX_SCORE_BATCH_SIZE - 1)];
}
