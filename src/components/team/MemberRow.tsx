import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Member } from '../../../domain/documents';
import { canManageTeam } from '../../../domain/permissions';
import { useMember } from '../../context/MemberContext';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { ROLE_TONES, RoleBadge } from '../Badge';
import { Row } from '../Row';
import { MemberMenu } from './MemberMenu';

interface MemberRowProps {
  member: Member;
  isLastOwner: boolean;
  /** The first and last rows round the corners of the card that the rows form. */
  isFirst: boolean;
  isLast: boolean;
}

/** The badge wraps below the name when it would leave the name less than this. */
const MIN_TEXT_WIDTH = 140;

export function MemberRow({ member, isLastOwner, isFirst, isLast }: MemberRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const actor = useMember();
  const hasMenu = canManageTeam(actor);
  const name = member.displayName;

  return (
    <View
      testID={`member-${member.userId}`}
      style={[
        styles.row,
        hasMenu && styles.withMenu,
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      <Avatar name={name} tone={ROLE_TONES[member.role]} />
      <Row accessible wraps gap="xs" style={styles.details}>
        <View style={styles.texts}>
          <AppText variant="titleMedium" numberOfLines={2}>
            {member.userId === actor.userId ? t('team.ownName', { name }) : name}
          </AppText>
          <AppText variant="bodySmall" color="onSurfaceVariant" numberOfLines={1}>
            {member.email}
          </AppText>
        </View>
        <RoleBadge role={member.role} />
      </Row>
      {hasMenu && <MemberMenu key={member.userId} member={member} isLastOwner={isLastOwner} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surfaceContainer,
  },
  withMenu: { paddingRight: 0 },
  first: {
    paddingTop: spacing.lg,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    paddingBottom: spacing.lg,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  details: { flex: 1, marginLeft: spacing.md },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_TEXT_WIDTH },
}));
