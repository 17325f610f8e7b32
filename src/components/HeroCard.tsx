import type { PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { COMPACT_FONT_SCALE, PROMINENT_FONT_SCALE, radius, spacing } from '../theme/tokens';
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
  // An enlarged headline would break a name such as Huehuetenango within the word.
  const isTextLarge = useWindowDimensions().fontScale >= COMPACT_FONT_SCALE;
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
          variant={isTextLarge ? 'titleLarge' : titleVariant}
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
