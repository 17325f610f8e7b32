import DoorOpen from 'lucide-react-native/icons/door-open';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash2 from 'lucide-react-native/icons/trash-2';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { Company } from '../../../domain/documents';
import { AppError } from '../../../domain/errors';
import { isLastOwner } from '../../../domain/permissions';
import { useMember } from '../../context/MemberContext';
import { useToast } from '../../context/ToastContext';
import { queryMembers } from '../../data/queries';
import { useLeaveCompany } from '../../hooks/settings/useLeaveCompany';
import { useSignOut } from '../../hooks/settings/useSignOut';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useQuery } from '../../hooks/useQuery';
import { useAppTheme } from '../../theme/useAppTheme';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { SectionHeader } from '../SectionHeader';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { DeleteCompanySheet } from './DeleteCompanySheet';

export function AccountSection({ company }: { company: Company | undefined }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { showError } = useToast();
  const member = useMember();
  const isOnline = useIsOnline();
  const { documents: members, completeStatus } = useQuery(queryMembers(member));
  const signOut = useSignOut();
  const leaveCompany = useLeaveCompany(company?.name ?? '');
  const [openSheet, setOpenSheet] = useState<'company' | 'account' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const isLoaded = completeStatus === 'ready' && company !== undefined;
  const isOnlyMember = isLoaded && members.length === 1;
  const destructiveRowProps = {
    isDestructive: true,
    disabled: !isOnline || !isLoaded || leaveCompany.isBusy,
    subtitle: isOnline ? undefined : t('common.needsConnection'),
  };

  function runUnlessLastOwner(action: () => void) {
    if (!isOnlyMember && isLastOwner(member.userId, members)) {
      showError(new AppError('last-owner'));
    } else {
      action();
    }
  }

  return (
    <>
      <SectionHeader variant="titleMedium" title={t('settings.accountSection')} />
      <Card variant="list">
        <ListRow icon={LogOut} title={t('settings.signOut.action')} onPress={signOut.run} />
        {isOnlyMember ? (
          <ListRow
            {...destructiveRowProps}
            icon={Trash2}
            title={t('settings.deleteCompany.action')}
            onPress={() => setOpenSheet('company')}
          />
        ) : (
          <ListRow
            {...destructiveRowProps}
            icon={DoorOpen}
            title={t('settings.leave.action')}
            trailing={leaveCompany.isBusy && <ActivityIndicator color={colors.primary} />}
            onPress={() => runUnlessLastOwner(leaveCompany.run)}
          />
        )}
        <ListRow
          {...destructiveRowProps}
          icon={UserX}
          title={t('settings.deleteAccount.action')}
          onPress={() => runUnlessLastOwner(() => setOpenSheet('account'))}
        />
      </Card>
      {company && (
        <DeleteCompanySheet
          company={company}
          isVisible={openSheet === 'company'}
          onDismiss={closeSheet}
        />
      )}
      <DeleteAccountSheet
        soloCompanyName={isOnlyMember ? company.name : undefined}
        isVisible={openSheet === 'account'}
        onDismiss={closeSheet}
      />
    </>
  );
}
