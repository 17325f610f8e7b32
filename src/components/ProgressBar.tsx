import { StyleSheet, View } from 'react-native';
import { ProgressBar as PaperProgressBar } from 'react-native-paper';

import type { ColorRole } from '../theme/colors';
import { radius } from '../theme/tokens';
import { useAppTheme } from '../theme/useAppTheme';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** Read by screen readers. */
  label: string;
  trackColor?: ColorRole;
}

/** A recycled list row would otherwise animate from another row's value. */
const NO_ANIMATION_THEME = { animation: { scale: 0 } };

export function ProgressBar({ progress, label, trackColor = 'outlineVariant' }: ProgressBarProps) {
  const { colors } = useAppTheme();
  return (
    <View style={styles.bar}>
      <PaperProgressBar
        progress={Math.min(1, Math.max(0, progress || 0))}
        aria-label={label}
        aria-busy={false}
        theme={NO_ANIMATION_THEME}
        style={[styles.bar, { backgroundColor: colors[trackColor] }]}
        fillStyle={styles.bar}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radius.full },
});
