export type SampleAction = 'moveUp' | 'moveDown' | 'repeat' | 'remove';

/** Returns `packIds` after `action` on the sample at `index`. */
export function applySampleAction(packIds: readonly string[], index: number, action: SampleAction) {
  const nextIds = [...packIds];
  const removedIds = nextIds.splice(index, 1);
  if (action === 'repeat') {
    nextIds.splice(index, 0, ...removedIds, ...removedIds);
  } else if (action !== 'remove') {
    nextIds.splice(action === 'moveUp' ? index - 1 : index + 1, 0, ...removedIds);
  }
  return nextIds;
}
