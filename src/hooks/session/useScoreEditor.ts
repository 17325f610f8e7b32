import { useEffect, useMemo, useState } from 'react';

import type { Session } from '../../../domain/documents';
import { useDataClient } from '../../context/DataClientContext';
import { useMember } from '../../context/MemberContext';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { ScoreEditor } from '../../data/scoreEditor';

/** Saves the input in progress on backgrounding, on a change of `sampleId` and on unmount. */
export function useScoreEditor(session: Session, sampleId: string): ScoreEditor {
  const client = useDataClient();
  const { storage, appState } = useServices();
  const { showError } = useToast();
  // The editor reads only immutable fields of these, and replacing it would interrupt a drag.
  const [scope] = useState({ actor: useMember(), session });
  const editor = useMemo(
    () =>
      new ScoreEditor({
        ...scope,
        client,
        storage: storage.settings,
        sampleId,
        onError: showError,
      }),
    [scope, client, storage, sampleId, showError],
  );

  useEffect(() => editor.start(), [editor]);
  useEffect(
    () =>
      appState.subscribe(isForeground => {
        if (!isForeground) {
          editor.saveInput();
        }
      }),
    [appState, editor],
  );

  return editor;
}
