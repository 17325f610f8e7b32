import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Invite } from '../../../domain/documents';
import { useInviteDelivery } from '../../hooks/team/useInviteDelivery';
import { useRevokeInvite } from '../../hooks/team/useRevokeInvite';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { size, spacing } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Row } from '../Row';

interface InviteActionsProps {
  invite: Invite;
  code: string | undefined;
  companyName: string;
  isExpired: boolean;
}

export function InviteActions({ invite, code, companyName, isExpired }: InviteActionsProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const isOnline = useIsOnline();
  const { createInvite, resendInvite, shareCode } = useInviteDelivery(companyName);
  const revoke = useRevokeInvite(invite, isExpired);
  const send = useAsyncAction(() => (isExpired ? createInvite(invite) : resendInvite(invite)));

  return (
    <Row isWrapping style={styles.row}>
      {code && !isExpired ? (
        <IconButton
          icon={Share2}
          iconSize={size.icon}
          color={colors.primary}
          label={t('team.invite.share')}
          onPress={() => shareCode(invite.email, code)}
        />
      ) : null}
      <Button
        variant="text"
        label={t(isExpired ? 'team.invite.removeExpired' : 'team.invite.revoke')}
        disabled={!isOnline}
        isBusy={revoke.isBusy}
        onPress={revoke.run}
      />
      <Button
        variant="text"
        label={t(isExpired ? 'team.invite.replace' : 'team.invite.resend')}
        disabled={!isOnline}
        isBusy={send.isBusy}
        onPress={send.run}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end', gap: 0, marginHorizontal: -spacing.md },
});
