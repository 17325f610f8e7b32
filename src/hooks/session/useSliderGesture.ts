import { useRef } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useCompetingGestures, usePanGesture, useTapGesture } from 'react-native-gesture-handler';

import { snapToScale } from '../../../domain/scaleValues';
import type { Scale } from '../../../domain/scoring';

export const TRACK_HEIGHT = 28;
/** The distance from each edge of the slider to the end of the thumb's range. */
export const TRACK_INSET = 10;

/** The axis on which a touch first moves this far decides between a drag and a scroll. */
const TOUCH_SLOP = 8;

interface SliderGestureOptions {
  scale: Scale;
  disabled: boolean;
  onDrag(value: number): void;
  onRelease(value: number): void;
  onLabelTap(): void;
}

/**
 * Gestures for a view with a label above a track of `TRACK_HEIGHT`. The native slider's own touch
 * handling is not used, because it also moves the thumb when a vertical scroll starts on it.
 */
export function useSliderGesture({
  scale,
  disabled,
  onDrag,
  onRelease,
  onLabelTap,
}: SliderGestureOptions) {
  const sizeRef = useRef({ width: 0, height: 0 });
  const draggedValueRef = useRef(scale.initial);

  function getValueAt(x: number): number {
    const fraction = (x - TRACK_INSET) / (sizeRef.current.width - 2 * TRACK_INSET);
    return snapToScale(scale.min + fraction * (scale.max - scale.min), scale);
  }

  function handleDrag({ x }: { x: number }): void {
    draggedValueRef.current = getValueAt(x);
    onDrag(draggedValueRef.current);
  }

  const pan = usePanGesture({
    enabled: !disabled,
    activeOffsetX: [-TOUCH_SLOP, TOUCH_SLOP],
    failOffsetY: [-TOUCH_SLOP, TOUCH_SLOP],
    onActivate: handleDrag,
    onUpdate: handleDrag,
    onDeactivate: () => onRelease(draggedValueRef.current),
  });

  const tap = useTapGesture({
    maxDistance: TOUCH_SLOP,
    onActivate: ({ x, y }) => {
      if (y < sizeRef.current.height - TRACK_HEIGHT) {
        onLabelTap();
      } else if (!disabled) {
        onRelease(getValueAt(x));
      }
    },
  });

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    sizeRef.current = nativeEvent.layout;
  }

  return { gesture: useCompetingGestures(pan, tap), handleLayout };
}
