import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import Mail from 'lucide-react-native/icons/mail';
import MailX from 'lucide-react-native/icons/mail-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { parseCalendarDate } from '../../../domain/calendarDate';
import type { Invite } from '../../../domain/documents';
import { formatInviteCode } from '../../../domain/inviteCode';
import { canManageTeam } from '../../../domain/permissions';
import { useDataClient } from '../../context/DataClientContext';
import { useMember } from '../../context/MemberContext';
import { useToday } from '../../hooks/useToday';
import { joinDetails } from '../../i18n/labels';
import { PROMINENT_FONT_SCALE, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { EmailText } from '../EmailText';
import { IconTile } from '../IconTile';
import { Row } from '../Row';
import { InviteActions } from './InviteActions';

interface InviteCardProps {
  invite: Invite;
  /** Only an owner can read it. */
  code: string | undefined;
  companyName: string;
}

export function InviteCard({ invite, code, companyName }: InviteCardProps) {
  const { t } = useTranslation();
  const hasActions = canManageTeam(useMember());
  const isExpired = useDataClient().clock.getTime() >= invite.expiresAt;
  const dayCount = differenceInCalendarDays(invite.expiresAt, parseCalendarDate(useToday()));
  const remainingTime =
    dayCount > 0 ? t('team.invite.expiresIn', { count: dayCount }) : t('team.invite.expiresToday');

  return (
    <Card testID={`invite-${invite.email}`} style={[styles.card, hasActions && styles.withActions]}>
      <Row gap="md">
        <IconTile icon={isExpired ? MailX : Mail} />
        <View accessible style={styles.texts}>
          <EmailText variant="titleMedium" maxFontSizeMultiplier={PROMINENT_FONT_SCALE}>
            {invite.email}
          </EmailText>
          <AppText variant="bodySmall" color={isExpired ? 'error' : 'onSurfaceVariant'}>
            {joinDetails(
              t(`roles.${invite.role}`),
              isExpired ? t('team.invite.expired') : remainingTime,
            )}
          </AppText>
          {code && !isExpired ? (
            <AppText variant="bodySmall" color="onSurfaceVariant" selectable>
              {t('team.invite.code', { code: formatInviteCode(code) })}
            </AppText>
          ) : null}
        </View>
      </Row>
      {hasActions && (
        <InviteActions key={invite.id} {...{ invite, code, companyName, isExpired }} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, marginTop: spacing.md },
  withActions: { paddingBottom: spacing.xs },
  texts: { flex: 1 },
});
