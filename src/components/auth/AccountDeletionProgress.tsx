import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { AppText } from '../AppText';
import { Screen } from '../Screen';

export function AccountDeletionProgress() {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <Screen contentStyle={styles.content}>
      <ActivityIndicator size="large" color={colors.primary} />
      <AppText variant="titleMedium" aria-live="polite">
        {t('settings.deleteAccount.progress')}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
});
