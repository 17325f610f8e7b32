import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { formatInviteCode } from '../../../domain/inviteCode';
import { useAccountState } from '../../context/AccountContext';
import { useConfirm } from '../../context/ConfirmContext';
import { usePendingInvite } from '../../context/PendingInviteContext';

/** Tells a member why the pending invite cannot be used, and clears it after Company setup. */
export function useInviteConflict({
  isMember,
  isInSetup,
}: {
  isMember: boolean;
  isInSetup: boolean;
}) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { invite, clearInvite } = usePendingInvite();
  const isSignedIn = useAccountState().status === 'signedIn';
  const wasInSetupRef = useRef(false);

  const showConflictDialog = useEffectEvent(async (code: string) => {
    const shouldDiscard = await confirm({
      title: t('auth.invite.conflictTitle'),
      message: t('auth.invite.conflictMessage', { code: formatInviteCode(code) }),
      confirmLabel: t('auth.invite.discard'),
      cancelLabel: t('auth.invite.keep'),
    });
    if (shouldDiscard) {
      clearInvite();
    }
  });

  useEffect(() => {
    if (isInSetup) {
      wasInSetupRef.current = true;
    } else if (isMember && wasInSetupRef.current) {
      wasInSetupRef.current = false;
      clearInvite();
    } else if (isMember && isSignedIn && invite) {
      void showConflictDialog(invite.code);
    }
  }, [isMember, isInSetup, isSignedIn, invite, clearInvite]);
}
