import { getDocumentPath, getPrerequisitePaths, getSessionId, type Mutation } from './mutations';
import type { OutboxEntry } from './outboxStorage';

/** The rules may read 20 documents for one commit, and a score's first write reads its sample. */
const MAX_SCORE_BATCH_SIZE = 14;

/** Mutations that share one commit. */
export type Batch = [Mutation, ...Mutation[]];

/** The rules are likely to accept or refuse the scores of one session alike. */
function canShareCommit(first: Mutation, other: Mutation): boolean {
  return other.collection === 'scores' && getSessionId(other) === getSessionId(first);
}

/** Returns the earliest mutation that can be sent now; a score with the next ones of its session. */
export function findNextBatch(
  entries: ReadonlyMap<string, OutboxEntry>,
  sendingPaths: ReadonlySet<string>,
): Batch | null {
  // Packs go one at a time, because one may take the code that an earlier one gives up.
  const isSendingPack = [...sendingPaths].some(path =>
    path.startsWith(getDocumentPath('packs', '')),
  );
  const isReady = (path: string, { mutation, refusal }: OutboxEntry) =>
    refusal === null &&
    !sendingPaths.has(path) &&
    !(mutation.collection === 'packs' && isSendingPack) &&
    !getPrerequisitePaths(mutation).some(prerequisite => entries.has(prerequisite));

  const batch: Mutation[] = [];
  for (const [path, entry] of entries) {
    if ((!batch[0] || canShareCommit(batch[0], entry.mutation)) && isReady(path, entry)) {
      batch.push(entry.mutation);
      if (entry.mutation.collection !== 'scores' || batch.length === MAX_SCORE_BATCH_SIZE) {
        break;
      }
    }
  }
  const [first, ...others] = batch;
  return first ? [first, ...others] : null;
}
