import { StyleSheet, View } from 'react-native';

import { PROMINENT_FONT_SCALE, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Button, type Action } from './Button';

interface SectionHeaderProps {
  title: string;
  hint?: string;
  action?: Action & { iconPosition?: 'start' | 'end' };
  variant?: 'titleLarge' | 'titleMedium';
}

export function SectionHeader({ title, hint, action, variant = 'titleLarge' }: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant={variant}
          maxFontSizeMultiplier={PROMINENT_FONT_SCALE}
          style={styles.text}
        >
          {title}
        </AppText>
        {hint ? (
          <AppText variant="bodySmall" color="onSurfaceVariant" style={styles.text}>
            {hint}
          </AppText>
        ) : null}
      </View>
      {action && <Button {...action} variant="text" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: spacing.xs,
  },
  titles: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  text: { flexShrink: 1 },
  // The margins cancel the button's padding, so its label aligns with the screen margin.
  action: { marginHorizontal: -spacing.md, marginVertical: -spacing.sm },
});
