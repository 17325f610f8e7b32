import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import type { CallableResult } from '../../../domain/callables';
import type { Invite } from '../../../domain/documents';
import { formatInviteCode, getInviteAppLink } from '../../../domain/inviteCode';
import { useConfirm } from '../../context/ConfirmContext';
import { useDataClient } from '../../context/DataClientContext';
import { useFormatters } from '../../context/LanguageContext';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';

type InviteFields = Pick<Invite, 'email' | 'role'>;

export function useInviteDelivery(companyName: string) {
  const { t } = useTranslation();
  const { callFunction } = useDataClient();
  const { sharing } = useServices();
  const { language } = useFormatters();
  const { showMessage, showError } = useToast();
  const confirm = useConfirm();
  // A retry needs the same id, and the server refuses that id with another e-mail or role.
  const lastRequestRef = useRef<InviteFields & { inviteId: string }>(null);

  function shareCode(email: string, code: string): Promise<void> {
    const text = t('team.invite.shareText', {
      company: companyName,
      email,
      code: formatInviteCode(code),
      link: getInviteAppLink(code),
    });
    return sharing.shareText(text).catch(showError);
  }

  async function reportDelivery(email: string, delivery: CallableResult<'createInvite'>) {
    if (delivery.isEmailSent) {
      showMessage(t('team.invite.sent', { email }));
      return;
    }
    const shouldShare = await confirm({
      title: t('team.invite.notSentTitle'),
      message: t('team.invite.notSentMessage', { email, code: formatInviteCode(delivery.code) }),
      confirmLabel: t('team.invite.share'),
      cancelLabel: t('common.close'),
    });
    if (shouldShare) {
      await shareCode(email, delivery.code);
    }
  }

  async function createInvite({ email, role }: InviteFields): Promise<void> {
    const last = lastRequestRef.current;
    const request =
      last?.email === email && last.role === role ? last : { email, role, inviteId: createUuid() };
    lastRequestRef.current = request;
    void reportDelivery(email, await callFunction('createInvite', { ...request, language }));
  }

  async function resendInvite({ id: inviteId, email }: Invite): Promise<void> {
    void reportDelivery(email, await callFunction('resendInvite', { inviteId, language }));
  }

  return { createInvite, resendInvite, shareCode };
}
