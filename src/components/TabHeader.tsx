import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Row } from './Row';

interface TabHeaderProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
}

export function TabHeader({ title, subtitle, trailing }: TabHeaderProps) {
  return (
    <Row align="flex-start" style={styles.header}>
      <View style={styles.titles}>
        <AppText role="heading" variant="headlineMedium" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            color="onSurfaceVariant"
            numberOfLines={2}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.screen, paddingTop: spacing.md, paddingBottom: spacing.sm },
  titles: { flex: 1 },
});
