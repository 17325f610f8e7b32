import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useContext, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  Easing,
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBackButton } from '../hooks/useAndroidBackButton';
import { useFocusedInputScroll } from '../hooks/useFocusedInputScroll';
import { createThemedStyles } from '../theme/createThemedStyles';
import { COMPACT_FONT_SCALE, radius, size, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { useSheetRegistration } from './SheetHost';

interface SheetProps extends PropsWithChildren {
  isVisible: boolean;
  /** Called for the close button, the backdrop and the Android back button. */
  onDismiss(): void;
  title: string;
  footer?: ReactNode;
  /** Fills the screen's height and adds no ScrollView or padding, for a virtualized list. */
  isFullHeight?: boolean;
  testID?: string;
}

const ENTRANCE_DURATION_MS = 200;
const ENTRANCE_OFFSET = 96;

/**
 * Mounts `children` only while visible. They render in the nearest `SheetHost`, so they see the
 * contexts above that host, plus the screen's navigation and route.
 */
export function Sheet({ isVisible, ...panelProps }: SheetProps) {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);

  useEffect(() => {
    if (isVisible) {
      Keyboard.dismiss();
    }
  }, [isVisible]);

  if (!isVisible) {
    return null;
  }
  return (
    <Portal>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <SheetPanel {...panelProps} />
        </NavigationRouteContext>
      </NavigationContext>
    </Portal>
  );
}

function SheetPanel({
  onDismiss,
  title,
  footer,
  isFullHeight,
  testID = 'sheet',
  children,
}: Omit<SheetProps, 'isVisible'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scrollProps = useFocusedInputScroll();
  const { isCovered } = useSheetRegistration();
  useAndroidBackButton(onDismiss);
  const [translateY] = useState(() => new Animated.Value(ENTRANCE_OFFSET));

  useEffect(() => {
    const animation = Animated.timing(translateY, {
      toValue: 0,
      duration: ENTRANCE_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [translateY]);

  return (
    <View
      role="dialog"
      aria-modal
      aria-hidden={isCovered}
      aria-label={title}
      onAccessibilityEscape={onDismiss}
      style={StyleSheet.absoluteFill}
      testID={testID}
    >
      <Pressable aria-hidden onPress={onDismiss} style={styles.backdrop} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + spacing.lg }]}
      >
        <Animated.View
          style={[
            styles.panel,
            isFullHeight && styles.fill,
            { paddingBottom: insets.bottom, transform: [{ translateY }] },
          ]}
        >
          <Row style={styles.header}>
            <AppText
              role="heading"
              variant="titleLarge"
              numberOfLines={2}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={styles.fill}
            >
              {title}
            </AppText>
            <IconButton icon={X} label={t('common.close')} onPress={onDismiss} />
          </Row>
          {isFullHeight ? (
            <View style={styles.fill}>{children}</View>
          ) : (
            <ScrollView
              {...scrollProps}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          )}
          {footer ? <View style={[styles.content, styles.footer]}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.contentMaxWidth,
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
    backgroundColor: colors.surface,
    // The backdrop alone does not separate a dark panel from a dark screen.
    boxShadow: `0 -1px 0 ${colors.outlineVariant}`,
  },
  fill: { flex: 1 },
  header: { padding: spacing.sm, paddingTop: spacing.md, paddingLeft: spacing.screen },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  footer: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.outlineVariant },
}));
