import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useMember } from '../../context/MemberContext';
import { queryMembers } from '../../data/queries';
import type { CuppingFormValues } from '../../hooks/cuppings/useCuppingForm';
import { useQuery } from '../../hooks/useQuery';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { ROLE_TONES } from '../Badge';
import { Button } from '../Button';
import { Row } from '../Row';
import { MemberPickerSheet } from './MemberPickerSheet';

const MAX_AVATAR_COUNT = 3;

export function ParticipantsField() {
  const { t } = useTranslation();
  const member = useMember();
  const { documents: members } = useQuery(queryMembers(member));
  const { field } = useController<CuppingFormValues, 'participantIds'>({ name: 'participantIds' });
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const otherCuppers = members.filter(
    ({ userId }) => userId !== member.userId && field.value.includes(userId),
  );
  const cuppers = [member, ...otherCuppers];

  return (
    <Row isWrapping style={styles.row}>
      <Row
        accessible
        role="img"
        aria-label={cuppers.map(cupper => cupper.displayName).join(', ')}
        gap="xs"
      >
        {cuppers.slice(0, MAX_AVATAR_COUNT).map(({ userId, displayName, role }) => (
          <Avatar key={userId} name={displayName} tone={ROLE_TONES[role]} />
        ))}
        {cuppers.length > MAX_AVATAR_COUNT && (
          <AppText variant="labelLarge">+{cuppers.length - MAX_AVATAR_COUNT}</AppText>
        )}
      </Row>
      <Button
        variant="text"
        label={t('cuppings.share.choose')}
        onPress={() => setIsPickerVisible(true)}
      />
      <MemberPickerSheet
        isVisible={isPickerVisible}

        members={members}

        selectedIds={otherCuppers.map(({ userId }) => userId)}

        onChange={userIds => field.onChange([member.userId, ...userIds])}

        onDismiss={() => setIsPickerVisible(false)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    justifyContent: 'space-between',
    rowGap: 0,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingBottom: spacing.xs,
  },
});
