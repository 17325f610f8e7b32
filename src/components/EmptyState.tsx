import { StyleSheet, View } from 'react-native';

import { PROMINENT_FONT_SCALE, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Button, type Action } from './Button';
import { Illustration, type IllustrationName } from './Illustration';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  action?: Action;
}

export function EmptyState({ illustration, title, message, action }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <Illustration name={illustration} />
      <AppText
        role="heading"
        variant="titleLarge"
        maxFontSizeMultiplier={PROMINENT_FONT_SCALE}
        style={styles.text}
      >
        {title}
      </AppText>
      {message ? (
        <AppText color="onSurfaceVariant" style={styles.text}>
          {message}
        </AppText>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.xl,
  },
  text: { maxWidth: 300, textAlign: 'center' },
  action: { marginTop: spacing.md },
});
