import { Text, type TextProps, type TextStyle } from 'react-native';

import type { ColorRole } from '../theme/colors';
import { tabularFigures, type TextVariant } from '../theme/tokens';
import { useAppTheme } from '../theme/useAppTheme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  isTabular?: boolean;
  isOverline?: boolean;
}

const OVERLINE_STYLE: TextStyle = { textTransform: 'uppercase', letterSpacing: 0.8 };

export function AppText({
  variant = 'bodyMedium',
  color = 'onSurface',
  isTabular,
  isOverline,
  style,
  ...textProps
}: AppTextProps) {
  const { fonts, colors } = useAppTheme();
  return (
    <Text
      {...textProps}
      style={[
        fonts[variant],
        { color: colors[color] },
        isTabular && tabularFigures,
        isOverline && OVERLINE_STYLE,
        style,
      ]}
    />
  );
}
