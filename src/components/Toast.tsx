import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing } from '../theme/tokens';
import { useAppTheme } from '../theme/useAppTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';

export interface ToastContent {
  message: string;
  isError: boolean;
}

const MESSAGE_DURATION_MS = 3500;
const ERROR_DURATION_MS = 6000;

/** Sits at the top, clear of the keyboard, footers and the tab bar, and lets touches through. */
export function Toast({ content, onDismiss }: { content: ToastContent; onDismiss(): void }) {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(content.message);
    // Snackbar's own timer would not restart when `content` replaces a visible toast.
    const timer = setTimeout(onDismiss, content.isError ? ERROR_DURATION_MS : MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [content, onDismiss]);

  return (
    <View style={[styles.container, { top: insets.top }]}>
      <Snackbar
        visible
        role="alert"
        testID="toast"
        accessibilityLiveRegion="none"
        duration={Infinity}
        onDismiss={onDismiss}
        wrapperStyle={styles.wrapper}
        style={styles.toast}
      >
        <Row gap="md">
          <Icon source={content.isError ? CircleAlert : Info} color={colors.inversePrimary} />
          <AppText color="inverseOnSurface" style={styles.message}>
            {content.message}
          </AppText>
        </Row>
      </Snackbar>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: spacing.xs, right: spacing.xs, pointerEvents: 'none' },
  wrapper: { position: 'relative', paddingBottom: 0 },
  toast: { borderRadius: radius.card },
  message: { flex: 1 },
});
