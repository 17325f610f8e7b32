import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Member } from '../../../domain/documents';
import { MAX_PARTICIPANT_COUNT } from '../../../domain/limits';
import { createSearchFilter } from '../../../domain/searchText';
import { useFormatters } from '../../context/LanguageContext';
import { useMember } from '../../context/MemberContext';
import { getMemberLabel } from '../../i18n/labels';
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
  members: readonly Member[];
  /** The selected user ids other than the user's own, which is always selected. */
  selectedIds: readonly string[];
  onChange(selectedIds: string[]): void;
  onDismiss(): void;
}

/** A longer list gets a search field and the whole screen. */
const MAX_COMPACT_MEMBER_COUNT = 8;

export function MemberPickerSheet(props: MemberPickerSheetProps) {
  const { isVisible, members, selectedIds, onChange, onDismiss } = props;
  const { t } = useTranslation();
  const { compareNames } = useFormatters();
  const ownUserId = useMember().userId;
  const isAtLimit = selectedIds.length + 1 >= MAX_PARTICIPANT_COUNT;
  const isLongList = members.length > MAX_COMPACT_MEMBER_COUNT;
  const sortedMembers = [...members].sort((first, second) =>
    compareNames(first.displayName, second.displayName),
  );

  function renderMember({ userId, displayName, role }: Member) {
    const isLocked = userId === ownUserId;
    const isSelected = isLocked || selectedIds.includes(userId);
    return (
      <ListRow
        role="checkbox"
        aria-label={displayName}
        aria-checked={isSelected}
        title={getMemberLabel(t, displayName, isLocked)}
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
      title={t('cuppings.share.pickerTitle')}
      onDismiss={onDismiss}
      isFullHeight={isLongList}
      footer={
        <>
          <FieldMessage
            hint={
              isAtLimit
                ? t('validation.tooManyParticipants', { max: MAX_PARTICIPANT_COUNT })
                : undefined
            }
          />
          <Button label={t('common.done')} onPress={onDismiss} />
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

const filterMembers = createSearchFilter<Member>(member => member.displayName);

function SearchableMembers({ members, renderMember }: SearchableMembersProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  return (
    <SearchableList
      searchText={searchText}
      onSearchTextChange={setSearchText}
      placeholder={t('cuppings.memberPicker.search')}
      noResultsTitle={t('cuppings.memberPicker.noResults')}
      data={filterMembers(members, searchText)}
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
