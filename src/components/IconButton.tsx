import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { radius, size } from '../theme/tokens';
import { useAppTheme } from '../theme/useAppTheme';
import { Icon, type IconSource } from './Icon';

interface IconButtonProps {
  icon: IconSource;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  disabled?: boolean;
  color?: string;
  iconSize?: number;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  disabled,
  color,
  iconSize = size.iconLarge,
  style,
  testID,
}: IconButtonProps) {
  const { colors } = useAppTheme();
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, style]}
      testID={testID}
    >
      <Icon source={icon} size={iconSize} color={disabled ? colors.onSurfaceDisabled : color} />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
});
