import { StyleSheet, View } from 'react-native';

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

/** Not animated: a recycled list row would otherwise animate from another row's value. */
export function ProgressBar({ progress, label, trackColor = 'outlineVariant' }: ProgressBarProps) {
  const { colors } = useAppTheme();
  const percent = Math.round(Math.min(1, Math.max(0, progress || 0)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors[trackColor] }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.primary }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radius.full },
});
