import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import MailCheck from 'lucide-react-native/icons/mail-check';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { useTranslation } from 'react-i18next';

import { formatInviteCode } from '../../../domain/inviteCode';
import { useAccountState } from '../../context/AccountContext';
import { usePendingInvite } from '../../context/PendingInviteContext';
import { Banner } from '../Banner';

export function SignInNotices({ resetEmail }: { resetEmail: string | null }) {
  const { t } = useTranslation();
  const { status } = useAccountState();
  const { invite } = usePendingInvite();
  return (
    <>
      {status === 'expired' && (
        <Banner
          tone="secondary"
          icon={Clock}
          title={t('auth.expired.title')}
          message={t('auth.expired.message')}
        />
      )}
      {status === 'deleted' && (
        <Banner tone="neutral" icon={CircleCheck} title={t('auth.accountDeleted')} />
      )}
      {invite && (
        <Banner
          icon={MailOpen}
          title={t('auth.invite.waiting', { code: formatInviteCode(invite.code) })}
          message={t('auth.invite.waitingHint')}
        />
      )}
      {resetEmail && (
        <Banner
          icon={MailCheck}
          title={t('auth.resetSent.title')}
          message={t('auth.resetSent.message', { email: resetEmail })}
        />
      )}
    </>
  );
}
