import { useEffect, useState } from 'react';
import { Animated, View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { opacity, radius } from '../theme/tokens';

const TRACK = { width: 52, height: 32, borderWidth: 2 };
const THUMB_SIZE = 24;
const OFF_THUMB_SCALE = 2 / 3;
const TRANSITION_DURATION_MS = 150;

/** Material 3's track and thumb. Paper's Switch draws the platform's own control instead. */
export function SwitchIndicator({ isOn, disabled }: { isOn: boolean; disabled?: boolean }) {
  const styles = useStyles();
  const [position] = useState(() => new Animated.Value(Number(isOn)));

  useEffect(() => {
    const animation = Animated.timing(position, {
      toValue: Number(isOn),
      duration: TRANSITION_DURATION_MS,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [position, isOn]);

  const interpolatePosition = (outputRange: number[]) =>
    position.interpolate({ inputRange: [0, 1], outputRange });
  const transform = [
    { translateX: interpolatePosition([0, TRACK.width - TRACK.height]) },
    { scale: interpolatePosition([OFF_THUMB_SCALE, 1]) },
  ];

  return (
    <View aria-hidden style={[styles.track, isOn && styles.onTrack, disabled && styles.disabled]}>
      <Animated.View style={[styles.thumb, isOn && styles.onThumb, { transform }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    ...TRACK,
    padding: (TRACK.height - THUMB_SIZE) / 2 - TRACK.borderWidth,
    borderRadius: radius.full,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceContainerHigh,
  },
  onTrack: { borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.full,
    backgroundColor: colors.outline,
  },
  onThumb: { backgroundColor: colors.onPrimary },
  disabled: { opacity: opacity.disabled },
}));
