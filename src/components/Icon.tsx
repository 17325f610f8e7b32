import type { ComponentType } from 'react';
import { View } from 'react-native';

import { size as sizes } from '../theme/tokens';
import { useAppTheme } from '../theme/useAppTheme';

export type IconSource = ComponentType<{ size?: number; color?: string }>;

interface IconProps {
  source: IconSource;
  size?: number;
  color?: string;
}

/** A decorative icon: hidden from screen readers, and never shrunk by the text beside it. */
export function Icon({ source: Source, size = sizes.icon, color }: IconProps) {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden>
      <Source size={size} color={color ?? colors.onSurface} />
    </View>
  );
}
