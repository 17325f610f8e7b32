import type { ComponentProps } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { COMPACT_FONT_SCALE, PROMINENT_FONT_SCALE, size, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import type { IconSource } from '../Icon';
import { IconTile } from '../IconTile';

interface BrandHeaderProps {
  icon: IconSource;
  title: string;
  titleVariant?: ComponentProps<typeof AppText>['variant'];
  subtitle: string;
}

const TILE_SIZE = 88;

export function BrandHeader({
  icon,
  title,
  titleVariant = 'headlineSmall',
  subtitle,
}: BrandHeaderProps) {
  const { height } = useWindowDimensions();
  return (
    <View style={styles.header}>
      {height >= size.compactHeight && <IconTile icon={icon} size={TILE_SIZE} />}
      <AppText
        role="heading"
        variant={titleVariant}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.text}
      >
        {title}
      </AppText>
      <AppText
        variant="bodyLarge"
        color="onSurfaceVariant"
        maxFontSizeMultiplier={PROMINENT_FONT_SCALE}
        style={styles.text}
      >
        {subtitle}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.md },
  text: { maxWidth: '100%', textAlign: 'center' },
});
