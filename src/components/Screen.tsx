import type { PropsWithChildren, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFocusedInputScroll } from '../hooks/useFocusedInputScroll';
import { useTabBarInset } from '../hooks/useTabBarInset';
import { createThemedStyles } from '../theme/createThemedStyles';
import { size, spacing } from '../theme/tokens';
import { ScreenFooter } from './ScreenFooter';

interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  /** Pinned to the bottom, and above the keyboard while it is open. */
  footer?: ReactNode;
  floatingButton?: ReactNode;
  /** Puts `children` in a padded ScrollView. Otherwise they fill the screen with no padding. */
  isScrollable?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Screen({
  header,
  footer,
  floatingButton,
  isScrollable = false,
  contentStyle,
  testID,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { contentInset, floatingButtonInset } = useTabBarInset();
  const scrollProps = useFocusedInputScroll();
  const bottomInset = floatingButton ? floatingButtonInset : contentInset;

  return (
    // An edge-to-edge Android window is not resized for the keyboard, so it needs padding too.
    // The offset lets the keyboard cover the bottom inset.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
      testID={testID}
    >
      <View
        style={[
          styles.column,
          { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
        ]}
      >
        {header}
        {isScrollable ? (
          <ScrollView
            {...scrollProps}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.scrollContent,
              { paddingBottom: footer ? spacing.lg : bottomInset },
              contentStyle,
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.content, contentStyle]}>{children}</View>
        )}
        {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
        {floatingButton}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: size.contentMaxWidth },
  content: { flex: 1 },
  scrollContent: {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.screen,
  },
}));
