import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Member } from '../../../domain/documents';
import { canManageTeam, isLastOwner } from '../../../domain/permissions';
import { useMember } from '../../context/MemberContext';
import type { TeamItem } from '../../hooks/team/useTeam';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTabBarInset } from '../../hooks/useTabBarInset';
import { spacing } from '../../theme/tokens';
import { EmptyState } from '../EmptyState';
import { FieldMessage } from '../form/FieldMessage';
import { SectionHeader } from '../SectionHeader';
import { SyncBanner } from '../sync/SyncBanner';
import { TipCard } from '../TipCard';
import { InviteCard } from './InviteCard';
import { MemberRow } from './MemberRow';

interface TeamListProps {
  items: TeamItem[];
  members: readonly Member[];
  companyName: string;
}

export function TeamList({ items, members, companyName }: TeamListProps) {
  const { t } = useTranslation();
  const { floatingButtonInset } = useTabBarInset();
  const canManage = canManageTeam(useMember());
  const isOnline = useIsOnline();

  function renderItem({ item }: { item: TeamItem }) {
    switch (item.type) {
      case 'member':
        return <MemberRow {...item} isLastOwner={isLastOwner(item.id, members)} />;
      case 'invite':
        return <InviteCard {...item} companyName={companyName} />;
      case 'inviteHeading':
        return (
          <View style={styles.heading}>
            <SectionHeader title={t('team.pendingInvites')} />
          </View>
        );
    }
  }

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={item => item.id}
      getItemType={item => item.type}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ ...styles.content, paddingBottom: floatingButtonInset }}
      ListHeaderComponent={
        <View style={styles.header}>
          <SyncBanner />
          {canManage && !isOnline && <FieldMessage hint={t('team.offline')} />}
          <TipCard tipId="team" />
          {/* Takes the gap only when something is shown above it. */}
          <View />
        </View>
      }
      ListFooterComponent={
        items.length === 1 ? (
          <EmptyState
            illustration="team"
            title={t('team.solo.title')}
            message={t('team.solo.message')}
          />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xs, paddingHorizontal: spacing.screen },
  header: { gap: spacing.md },
  heading: { marginTop: spacing.md },
});
