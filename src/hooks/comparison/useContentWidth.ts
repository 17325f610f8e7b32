import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size, spacing } from '../../theme/tokens';

/** The width between the screen margins. Unlike `onLayout`, it is known in the first render. */
export function useContentWidth(): number {
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  return Math.min(width, size.contentMaxWidth) - left - right - 2 * spacing.screen;
}
