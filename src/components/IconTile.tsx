import { View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { useAppTheme } from '../theme/useAppTheme';
import { Icon, type IconSource } from './Icon';

export function IconTile({ icon, size = 44 }: { icon: IconSource; size?: number }) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size * 0.3 }]}>
      <Icon source={icon} size={size / 2} color={colors.primary} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceContainerLowest,
  },
}));
