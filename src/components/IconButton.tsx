import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { IconButton as PaperIconButton } from 'react-native-paper';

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
    <PaperIconButton
      icon={iconProps => <Icon source={icon} {...iconProps} />}
      size={iconSize}
      iconColor={color ?? colors.onSurface}
      accessibilityLabel={label}
      disabled={disabled}
      hitSlop={0}
      onPress={() => onPress()}
      style={[styles.button, style]}
      testID={testID}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.touchTarget,
    height: size.touchTarget,
    margin: 0,
    borderRadius: radius.full,
  },
});
