import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size, spacing } from '../theme/tokens';

/** Distances from the bottom of the window. Outside the tabs they clear only the system bar. */
export function useTabBarInset() {
  const { bottom } = useSafeAreaInsets();
  const isInTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const tabBarOffset = bottom + spacing.sm;
  const contentInset = (isInTabs ? tabBarOffset + size.tabBar : bottom) + spacing.lg;
  return {
    tabBarOffset,
    contentInset,
    floatingButtonInset: contentInset + size.floatingButton + spacing.lg,
  };
}
