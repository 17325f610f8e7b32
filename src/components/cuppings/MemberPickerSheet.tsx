import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Member } from '../../../domain/documents';
import { createSearchMatcher, normalizeSearchText } from '../../../domain/searchText';
import { spacing } from '../../theme/tokens';
import { Avatar } from '../Avatar';
import { ROLE_TONES } from '../Badge';
import { Button } from '../Button';
import { FieldMessage } from '../form/FieldMessage';
import { ListRow } from '../ListRow';
import { SearchableList } from '../SearchableList';
import { Sheet } from '../Sheet';
import { SelectionMark } from './SelectionMark';

interface MemberPickerSheetProps {
  isVisible: boolean;
  title: string;
  members: readonly Member[];
  /** User ids that are selected and cannot be deselected. */
  lockedIds: readonly string[];
  /** The other selected user ids. */
  selectedIds: readonly string[];
  /** Limits `lockedIds` and `selectedIds` together. */
  maxCount: number;
  onChange(selectedIds: string[]): void;
  /** The footer's button. It is disabled while `isConfirmDisabled`. */
  confirmLabel: string;
  isConfirmDisabled?: boolean;
  isBusy?: boolean;
  onConfirm(): void;
  onDismiss(): void;
}

/** A longer list gets a search field and the whole screen. */
const MAX_COMPACT_MEMBER_COUNT = 8;

export function MemberPickerSheet(props: MemberPickerSheetProps) {
  const { isVisible, title, members, lockedIds, selectedIds, maxCount, onChange } = props;
  const { t } = useTranslation();
  const isAtLimit = lockedIds.length + selectedIds.length >= maxCount;
  const isLongList = members.length > MAX_COMPACT_MEMBER_COUNT;
  const sortedMembers = [...members].sort((first, second) =>
    first.displayName.localeCompare(second.displayName),
  );

  function renderMember({ userId, displayName, role }: Member) {
    const isLocked = lockedIds.includes(userId);
    const isSelected = isLocked || selectedIds.includes(userId);
    return (
      <ListRow
        role="checkbox"
        aria-label={displayName}
        aria-checked={isSelected}
        title={displayName}
        subtitle={t(`roles.${role}`)}
        leading={<Avatar name={displayName} tone={ROLE_TONES[role]} />}
        trailing={<SelectionMark isSelected={isSelected} isLocked={isLocked} />}
        disabled={isLocked || (isAtLimit && !isSelected)}
        onPress={() =>
          onChange(isSelected ? selectedIds.filter(id => id !== userId) : [...selectedIds, userId])
        }
        style={[styles.row, !isLongList && styles.compactRow]}
      />
    );
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      onDismiss={props.onDismiss}
      isFullHeight={isLongList}
      footer={
        <>
          <FieldMessage
            hint={isAtLimit ? t('validation.tooManyParticipants', { max: maxCount }) : undefined}
          />
          <Button
            label={props.confirmLabel}
            disabled={props.isConfirmDisabled}
            isBusy={props.isBusy}
            onPress={props.onConfirm}
          />
        </>
      }
    >
      {isLongList ? (
        <SearchableMembers members={sortedMembers} renderMember={renderMember} />
      ) : (
        sortedMembers.map(member => <Fragment key={member.userId}>{renderMember(member)}</Fragment>)
      )}
    </Sheet>
  );
}

interface SearchableMembersProps {
  members: readonly Member[];
  renderMember(member: Member): ReactElement;
}

function SearchableMembers({ members, renderMember }: SearchableMembersProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const matchesSearch = createSearchMatcher(searchText);
  return (
    <SearchableList
      searchText={searchText}
      onSearchTextChange={setSearchText}
      placeholder={t('cuppings.memberPicker.search')}
      noResultsTitle={t('cuppings.memberPicker.noResults')}
      data={members.filter(member => matchesSearch(normalizeSearchText(member.displayName)))}
      keyExtractor={member => member.userId}
      renderItem={({ item }) => renderMember(item)}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.screen },
  // Cancels the padding and the gap of the sheet's ScrollView.
  compactRow: { marginHorizontal: -spacing.screen, marginVertical: -spacing.md / 2 },
});
