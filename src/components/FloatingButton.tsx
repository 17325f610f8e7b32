import { View } from 'react-native';

import { useTabBarInset } from '../hooks/useTabBarInset';
import { createThemedStyles } from '../theme/createThemedStyles';
import { FLOATING_SHADOW, radius, size, spacing } from '../theme/tokens';
import { Button, type Action } from './Button';

export function FloatingButton(action: Action) {
  const styles = useStyles();
  const { contentInset } = useTabBarInset();
  return (
    <View style={[styles.surface, { bottom: contentInset }]}>
      <Button {...action} style={styles.button} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  surface: {
    position: 'absolute',
    right: spacing.screen,
    maxWidth: '85%',
    borderRadius: radius.card,
    backgroundColor: colors.background,
    boxShadow: FLOATING_SHADOW,
  },
  button: { minHeight: size.floatingButton, borderRadius: radius.card },
}));
