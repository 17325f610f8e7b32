import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Bean from 'lucide-react-native/icons/bean';
import Coffee from 'lucide-react-native/icons/coffee';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { useTabBarInset } from '../hooks/useTabBarInset';
import { createThemedStyles } from '../theme/createThemedStyles';
import { COMPACT_FONT_SCALE, FLOATING_SHADOW, radius, size, spacing } from '../theme/tokens';
import { useAppTheme } from '../theme/useAppTheme';

const TABS = {
  Cuppings: { icon: Coffee, labelKey: 'tabs.cuppings' },
  Beans: { icon: Bean, labelKey: 'tabs.beans' },
  Team: { icon: Users, labelKey: 'tabs.team' },
  Settings: { icon: Settings, labelKey: 'tabs.settings' },
} as const;

/** Floats over the screens, which pad their content with `useTabBarInset`. */
export function TabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const styles = useStyles();
  const { tabBarOffset } = useTabBarInset();
  const { width, fontScale } = useWindowDimensions();
  // On a narrow screen, an enlarged label fits only without the icon.
  const hasActiveIcon = width >= size.compactWidth || fontScale <= 1;

  return (
    <>
      <View style={[styles.backdrop, { height: tabBarOffset + size.tabBar / 2 }]} />
      <View role="tablist" style={[styles.bar, { bottom: tabBarOffset }]}>
        {state.routes.map((route, index) => {
          const { icon, labelKey } = TABS[route.name as keyof typeof TABS];
          const isActive = index === state.index;

          function handlePress() {
            const event = navigation.emit({
              type: 'tabPress',
              target: route.key,
              canPreventDefault: true,
            });
            if (!isActive && !event.defaultPrevented) {
              navigation.navigate(route.name, route.params);
            }
          }

          return (
            <TouchableRipple
              key={route.key}
              borderless
              role="tab"
              aria-label={t(labelKey)}
              aria-selected={isActive}
              onPress={handlePress}
              style={[styles.tab, isActive && styles.activeTab]}
            >
              <View style={styles.tabContent}>
                {(!isActive || hasActiveIcon) && (
                  <Icon
                    source={icon}
                    size={size.iconLarge}
                    color={isActive ? colors.primary : colors.onSurfaceVariant}
                  />
                )}
                {isActive && (
                  <AppText
                    variant="labelLarge"
                    color="primary"
                    numberOfLines={1}
                    adjustsFontSizeToFit
                    maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                    style={styles.label}
                  >
                    {t(labelKey)}
                  </AppText>
                )}
              </View>
            </TouchableRipple>
          );
        })}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Covers the rows that would otherwise show in the strip below the bar.
  backdrop: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colors.background,
  },
  bar: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    height: size.tabBar,
    flexDirection: 'row',
    padding: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.surfaceContainerHigh,
    boxShadow: FLOATING_SHADOW,
  },
  tab: {
    flexGrow: 1,
    minWidth: size.touchTarget,
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  activeTab: { flexShrink: 1, paddingHorizontal: spacing.md, backgroundColor: colors.surface },
  tabContent: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
}));
