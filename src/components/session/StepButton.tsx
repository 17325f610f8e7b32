import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, size, spacing } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import type { IconSource } from '../Icon';
import { IconButton } from '../IconButton';

interface StepButtonProps {
  icon: IconSource;
  label: string;
  disabled: boolean;
  onPress(): void;
}

/** The visible circle is smaller than the touch target, so that adjacent rows do not touch. */
export function StepButton(props: StepButtonProps) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  return (
    <View>
      {!props.disabled && <View style={styles.circle} />}
      <IconButton {...props} iconSize={size.icon} color={colors.primary} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  circle: {
    position: 'absolute',
    inset: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.surfaceContainerHigh,
  },
}));
