import { valibotResolver } from '@hookform/resolvers/valibot';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as v from 'valibot';

import { displayNameSchema } from '../../../domain/fieldSchemas';
import { useDataClient } from '../../context/DataClientContext';
import { useMember } from '../../context/MemberContext';
import { saveDisplayName } from '../../data/writes/profileWrites';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { PROMINENT_FONT_SCALE, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { Button } from '../Button';
import { Card } from '../Card';
import { EmailText } from '../EmailText';
import { DisplayNameField } from '../form/DisplayNameField';
import { IconButton } from '../IconButton';
import { Sheet } from '../Sheet';

const AVATAR_SIZE = 48;
const TEXT_PROPS = {
  color: 'onPrimaryContainer',
  maxFontSizeMultiplier: PROMINENT_FONT_SCALE,
} as const;
const schema = v.object({ displayName: displayNameSchema });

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

function DisplayNameForm({ onSaved }: { onSaved(): void }) {
  const { t } = useTranslation();
  const client = useDataClient();
  const { control, handleSubmit } = useForm({
    resolver: valibotResolver(schema),
    defaultValues: { displayName: useMember().displayName },
  });
  const save = useAsyncAction(
    handleSubmit(async ({ displayName }) => {
      await saveDisplayName(client, displayName);
      onSaved();
    }),
  );

  return (
    <>
      <DisplayNameField control={control} name="displayName" autoFocus onSubmit={save.run} />
      <Button label={t('common.save')} onPress={save.run} isBusy={save.isBusy} />
    </>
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
