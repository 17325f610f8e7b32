import isEqual from 'fast-deep-equal';
import { useRef } from 'react';
import { useStore } from 'zustand';

import type { ScoreFields } from '../../../domain/documents';
import type { ScoreEditor } from '../../data/scoreEditor';

/** Renders only when a field in `names` changes by value, since a snapshot replaces every array. */
export function useScoreFields<Name extends keyof ScoreFields>(
  editor: ScoreEditor,
  names: Name[],
): Pick<ScoreFields, Name> {
  const previousRef = useRef<ScoreFields | null>(null);
  return useStore(editor.state, fields => {
    const previous = previousRef.current;
    if (previous && names.every(name => isEqual(previous[name], fields[name]))) {
      return previous;
    }
    previousRef.current = fields;
    return fields;
  });
}
