import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Coffee from 'lucide-react-native/icons/coffee';
import Crown from 'lucide-react-native/icons/crown';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { ROLES, type Member } from '../../../domain/documents';
import { useMember } from '../../context/MemberContext';
import { useMemberActions } from '../../hooks/team/useMemberActions';
import { useIsOnline } from '../../hooks/useIsOnline';
import { size } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { ActionMenu } from '../ActionMenu';

const ROLE_ICONS = { owner: Crown, chief: ClipboardCheck, barista: Coffee };

export function MemberMenu({ member, isLastOwner }: { member: Member; isLastOwner: boolean }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const isOnline = useIsOnline();
  const isSelf = useMember().userId === member.userId;
  const { changeRole, removeMember, isBusy } = useMemberActions(member, isLastOwner);
  const offlineProps = isOnline ? {} : { disabled: true, hint: t('common.needsConnection') };

  if (isBusy) {
    return <ActivityIndicator color={colors.primary} style={styles.indicator} />;
  }
  return (
    <ActionMenu
      title={member.displayName}
      label={t('team.memberActions', { name: member.displayName })}
      actions={[
        ...ROLES.filter(role => role !== member.role).map(role => ({
          label: t(`team.assignRole.${role}`),
          hint: t(`team.roleDescriptions.${role}`),
          icon: ROLE_ICONS[role],
          onPress: () => changeRole(role),
          ...offlineProps,
        })),
        !isSelf && {
          label: t('team.remove.action'),
          icon: UserMinus,
          isDestructive: true,
          onPress: removeMember,
          ...offlineProps,
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({ indicator: { width: size.touchTarget } });
