import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';

/** Shows `error` if there is one, otherwise `hint`. */
export function FieldMessage({ error, hint }: { error?: string; hint?: string }) {
  if (!error && !hint) {
    return null;
  }
  return (
    <AppText
      role={error ? 'alert' : undefined}
      aria-live="polite"
      variant="bodySmall"
      color={error ? 'error' : 'onSurfaceVariant'}
      style={styles.message}
    >
      {error ?? hint}
    </AppText>
  );
}

const styles = StyleSheet.create({
  message: { paddingTop: spacing.xs, paddingHorizontal: spacing.xs },
});
