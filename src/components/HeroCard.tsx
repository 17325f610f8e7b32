import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { PROMINENT_FONT_SCALE, radius, spacing } from '../theme/tokens';
import { AppText } from './AppText';

interface HeroCardProps extends PropsWithChildren {
  overline?: string;
  title: string;
  titleVariant?: 'titleLarge' | 'headlineMedium';
  testID?: string;
}

export function HeroCard({
  overline,
  title,
  titleVariant = 'titleLarge',
  testID,
  children,
}: HeroCardProps) {
  const styles = useStyles();
  return (
    <View style={styles.card} testID={testID}>
      <View style={styles.titles}>
        {overline ? (
          <AppText variant="labelMedium" color="onPrimaryContainer" isOverline>
            {overline}
          </AppText>
        ) : null}
        <AppText
          role="heading"
          variant={titleVariant}
          maxFontSizeMultiplier={PROMINENT_FONT_SCALE}
          color="onPrimaryContainer"
        >
          {title}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.screen,
    borderRadius: radius.hero,
    backgroundColor: colors.primaryContainer,
  },
  titles: { gap: spacing.xs },
}));
