import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../theme/createThemedStyles';
import { FLOATING_SHADOW, radius, size, spacing } from '../theme/tokens';
import { useAppTheme } from '../theme/useAppTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';

export interface ToastContent {
  message: string;
  isError: boolean;
}

const MESSAGE_DURATION_MS = 3500;
const ERROR_DURATION_MS = 6000;

/** Sits at the top, clear of the keyboard, footers and the tab bar, and lets touches through. */
export function Toast({ content, onDismiss }: { content: ToastContent; onDismiss(): void }) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(content.message);
    const timer = setTimeout(onDismiss, content.isError ? ERROR_DURATION_MS : MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [content, onDismiss]);

  return (
    <View role="alert" testID="toast" style={[styles.toast, { top: insets.top + spacing.sm }]}>
      <Icon source={content.isError ? CircleAlert : Info} color={colors.inversePrimary} />
      <AppText color="inverseOnSurface" style={styles.message}>
        {content.message}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toast: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.inverseSurface,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
}));
