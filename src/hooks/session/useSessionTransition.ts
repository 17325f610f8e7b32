import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { Session } from '../../../domain/documents';
import { getAvailableAction, type SessionAction } from '../../../domain/sessionTransitions';
import type { Action } from '../../components/Button';
import { useConfirm } from '../../context/ConfirmContext';
import { useDataClient } from '../../context/DataClientContext';
import { useMember } from '../../context/MemberContext';
import type { ScoreEditor } from '../../data/scoreEditor';
import { applySessionAction, flushSession } from '../../data/writes/sessionWrites';
import { getMemberLabel } from '../../i18n/labels';
import { useAsyncAction } from '../useAsyncAction';
import { useIsOnline } from '../useIsOnline';
import { useConfirmReopen } from './useConfirmReopen';
import { useCupperProgress } from './useCupperProgress';

/** The button for the session's next status, or undefined if the user may not change it. */
export function useSessionTransition(session: Session, editor?: ScoreEditor): Action | undefined {
  const { t } = useTranslation();
  const client = useDataClient();
  const member = useMember();
  const confirm = useConfirm();
  const confirmReopen = useConfirmReopen();
  const isOnline = useIsOnline();
  const cuppers = useCupperProgress(session);
  // Cuppers can finish while Reveal waits for the user's own scores to be sent.
  const cuppersRef = useRef(cuppers);
  useEffect(() => {
    cuppersRef.current = cuppers;
  });

  function getRevealMessage(): string {
    const unfinishedNames = (cuppersRef.current ?? [])
      .filter(cupper => !cupper.isDone)
      .map(({ member: { userId, displayName } }) =>
        getMemberLabel(t, displayName, userId === member.userId),
      );
    const consequence = t(session.shared ? 'session.reveal.shared' : 'session.reveal.personal');
    return unfinishedNames.length > 0
      ? `${t('session.reveal.unfinished', { names: unfinishedNames.join(', ') })}\n\n${consequence}`
      : consequence;
  }

  async function confirmAction(action: SessionAction): Promise<boolean> {
    if (action === 'reveal') {
      editor?.saveInput();
      await flushSession(client, session.id);
      return confirm({
        title: t('session.reveal.title'),
        message: getRevealMessage(),
        confirmLabel: t('session.actions.reveal'),
      });
    }
    return action === 'reopen' ? confirmReopen() : true;
  }

  const transition = useAsyncAction(async (action: SessionAction) => {
    if (await confirmAction(action)) {
      await applySessionAction(client, session, action);
    }
  });

  const action = getAvailableAction(member, session);
  if (!action) {
    return undefined;
  }
  return {
    label: t(`session.actions.${action}`),
    onPress: () => void transition.run(action),
    disabled: action !== 'start' && !isOnline,
    isBusy: transition.isBusy,
  };
}
