import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMember } from '../../context/MemberContext';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { PROMINENT_FONT_SCALE, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { Card } from '../Card';
import { EmailText } from '../EmailText';
import { IconButton } from '../IconButton';
import { Sheet } from '../Sheet';
import { DisplayNameForm } from './DisplayNameForm';

const AVATAR_SIZE = 48;
const TEXT_PROPS = {
  color: 'onPrimaryContainer',
  maxFontSizeMultiplier: PROMINENT_FONT_SCALE,
} as const;

export function ProfileCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { displayName, email, role } = useMember();
  const [isEditing, setIsEditing] = useState(false);
  const closeSheet = () => setIsEditing(false);

  return (
    <Card variant="large" style={styles.card}>
      <Avatar name={displayName} tone="surface" size={AVATAR_SIZE} />
      <View style={styles.texts}>
        <AppText variant="labelMedium" {...TEXT_PROPS} isOverline>
          {t(`roles.${role}`)}
        </AppText>
        <AppText variant="titleLarge" {...TEXT_PROPS} numberOfLines={2}>
          {displayName}
        </AppText>
        <EmailText variant="bodySmall" {...TEXT_PROPS}>
          {email}
        </EmailText>
      </View>
      <IconButton icon={Pencil} label={t('settings.editName')} onPress={() => setIsEditing(true)} />
      <Sheet isVisible={isEditing} title={t('settings.editName')} onDismiss={closeSheet}>
        <DisplayNameForm onSaved={closeSheet} />
      </Sheet>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingRight: spacing.xs,
    backgroundColor: colors.primaryContainer,
  },
  texts: { flex: 1, marginLeft: spacing.md },
}));
