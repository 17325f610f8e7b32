import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';

import type { Member } from '../../../domain/documents';
import { canManageTeam, canViewCalibration } from '../../../domain/permissions';
import { useMember } from '../../context/MemberContext';
import { getMemberLabel } from '../../i18n/labels';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { opacity, radius, size, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { ROLE_TONES, RoleBadge } from '../Badge';
import { EmailText } from '../EmailText';
import { MemberMenu } from './MemberMenu';

interface MemberRowProps {
  member: Member;
  isLastOwner: boolean;
  /** The first and last rows round the corners of the card that the rows form. */
  isFirst: boolean;
  isLast: boolean;
}

/** In a narrower window, at the default font scale, the badge goes below the name. */
const MIN_INLINE_BADGE_WIDTH = 375;

export function MemberRow({ member, isLastOwner, isFirst, isLast }: MemberRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const actor = useMember();
  const hasMenu = canManageTeam(actor);
  const { width, fontScale } = useWindowDimensions();
  const isInline = width / fontScale >= MIN_INLINE_BADGE_WIDTH;
  const name = member.displayName;
  const navigation = useNavigation();
  const canOpen = canViewCalibration(actor, member.userId);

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
      <Pressable
        role={canOpen ? 'button' : undefined}
        accessibilityHint={canOpen ? t('insights.openHint') : undefined}
        disabled={!canOpen}
        onPress={() => navigation.navigate('MemberDetail', { userId: member.userId })}
        style={({ pressed }) => [styles.identity, pressed && styles.pressed]}
      >
        <Avatar name={name} tone={ROLE_TONES[member.role]} />
        <View style={[styles.details, isInline && styles.inlineDetails]}>
          <View style={isInline ? styles.inlineTexts : styles.texts}>
            <AppText variant="titleMedium" numberOfLines={Math.ceil(2 * fontScale)}>
              {getMemberLabel(t, name, member.userId === actor.userId)}
            </AppText>
            <EmailText
              variant="bodySmall"
              color="onSurfaceVariant"
              numberOfLines={isInline ? 1 : undefined}
            >
              {member.email}
            </EmailText>
          </View>
          <RoleBadge role={member.role} />
        </View>
      </Pressable>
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
  identity: { flex: 1, flexDirection: 'row', alignItems: 'center', minHeight: size.touchTarget },
  pressed: { opacity: opacity.pressed },
  details: { flex: 1, alignItems: 'flex-start', gap: spacing.xs, marginLeft: spacing.md },
  inlineDetails: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { alignSelf: 'stretch' },
  inlineTexts: { flex: 1 },
}));
