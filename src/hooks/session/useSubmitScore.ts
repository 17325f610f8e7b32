import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { Session } from '../../../domain/documents';
import { useDataClient } from '../../context/DataClientContext';
import { useMember } from '../../context/MemberContext';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { getOwnScoreSummary } from '../../data/ownScores';
import { countExcessCharacters, type ScoreEditor } from '../../data/scoreEditor';
import { saveProgress } from '../../data/writes/scoreWrites';

/** The second tap of a double tap would submit the next sample untasted. */
const DOUBLE_TAP_INTERVAL_MS = 400;

/** Returns a function that submits the editor's score and then calls `onSubmitted`. */
export function useSubmitScore(session: Session, editor: ScoreEditor, onSubmitted: () => void) {
  const { t } = useTranslation();
  const client = useDataClient();
  const member = useMember();
  const { haptics } = useServices();
  const { showError, showMessage } = useToast();
  const lastSubmitTimeRef = useRef(-Infinity);

  return function submitScore(): void {
    if (Math.abs(Date.now() - lastSubmitTimeRef.current) < DOUBLE_TAP_INTERVAL_MS) {
      return;
    }
    editor.saveInput();
    if (countExcessCharacters(editor.state.getState().notes) > 0) {
      showMessage(t('session.shortenNotes'));
      return;
    }
    editor.saveChanges(() => ({ submitted: true }));
    const { submittedIds } = getOwnScoreSummary(client, member, session.id);
    saveProgress(client, session, member, submittedIds.length).catch(showError);
    haptics.trigger('success');
    lastSubmitTimeRef.current = Date.now();
    onSubmitted();
  };
}
