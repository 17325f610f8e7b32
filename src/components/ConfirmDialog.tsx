import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Modal } from 'react-native-paper';

import { createThemedStyles } from '../theme/createThemedStyles';
import { PROMINENT_FONT_SCALE, radius, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Button } from './Button';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmDialogProps extends ConfirmOptions {
  onAnswer(isConfirmed: boolean): void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const handleCancel = () => onAnswer(false);

  return (
    <Modal
      visible
      testID="confirm-dialog"
      onDismiss={handleCancel}
      overlayAccessibilityLabel={t('common.close')}
      style={styles.wrapper}
      contentContainerStyle={styles.dialog}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <AppText role="heading" variant="titleLarge" maxFontSizeMultiplier={PROMINENT_FONT_SCALE}>
          {title}
        </AppText>
        {message ? (
          <AppText variant="bodyLarge" color="onSurfaceVariant">
            {message}
          </AppText>
        ) : null}
        <View style={styles.actions}>
          <Button variant="text" label={cancelLabel ?? t('common.cancel')} onPress={handleCancel} />
          <Button
            variant={isDestructive ? 'destructive' : 'filled'}
            label={confirmLabel}
            onPress={() => onAnswer(true)}
          />
        </View>
      </ScrollView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  wrapper: { alignItems: 'center', padding: spacing.screen },
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '100%',
    borderRadius: radius.hero,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.elevation.level1,
  },
  content: { gap: spacing.md, padding: spacing.xl },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    marginTop: spacing.md,
  },
}));
