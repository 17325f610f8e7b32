import Slider from '@react-native-community/slider';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { snapToScale } from '../../../domain/scaleValues';
import type { Attribute, Scale } from '../../../domain/scoring';
import { useFormatters } from '../../context/LanguageContext';
import { useServices } from '../../context/ServicesContext';
import type { ScoreEditor } from '../../data/scoreEditor';
import { TRACK_HEIGHT, TRACK_INSET, useSliderGesture } from '../../hooks/session/useSliderGesture';
import { COMPACT_FONT_SCALE, PROMINENT_FONT_SCALE, size, spacing } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { AppText } from '../AppText';
import { Row } from '../Row';
import { StepButton } from './StepButton';

interface AttributeRowProps {
  editor: ScoreEditor;
  attribute: Attribute;
  scale: Scale;
  disabled: boolean;
}

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Android's SeekBar pads its track by this much on each side. */
const SEEK_BAR_PADDING = 16;

export function AttributeRow({ editor, attribute, scale, disabled }: AttributeRowProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { haptics } = useServices();
  const { formatScaleValue } = useFormatters();
  const [isExplained, setIsExplained] = useState(false);
  const value = useStore(editor.state, ({ values }) => values[attribute] ?? scale.initial);
  const name = t(`attributes.${attribute}`);
  const explanation = t(`session.attributeHints.${attribute}`);
  const valueText = formatScaleValue(value, scale);
  // Above this scale, a long name would break inside the word.
  const maxFontScale =
    useWindowDimensions().width < size.compactWidth ? COMPACT_FONT_SCALE : PROMINENT_FONT_SCALE;
  const activeColor = disabled ? colors.outline : colors.primary;

  // Several events can arrive between two renders, so handlers do not use `value`.
  const getCurrentValue = () => editor.state.getState().values[attribute] ?? scale.initial;

  function changeValue(method: 'dragValue' | 'saveValue', nextValue: number): void {
    if (nextValue !== getCurrentValue()) {
      haptics.trigger('tick');
    }
    editor[method](attribute, nextValue);
  }

  function stepValue(direction: 1 | -1): void {
    if (!disabled) {
      changeValue('saveValue', snapToScale(getCurrentValue() + direction * scale.step, scale));
    }
  }

  const { gesture, handleLayout } = useSliderGesture({
    scale,
    disabled,
    onDrag: nextValue => changeValue('dragValue', nextValue),
    onRelease: nextValue => changeValue('saveValue', nextValue),
    onLabelTap: () => setIsExplained(current => !current),
  });

  return (
    <View testID={`attribute-${attribute}`}>
      <Row gap="xs">
        <StepButton
          icon={Minus}
          label={t('session.decrease', { name })}
          disabled={disabled || value <= scale.min}
          onPress={() => stepValue(-1)}
        />
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View
            accessible
            accessibilityRole="adjustable"
            accessibilityHint={explanation}
            accessibilityActions={ADJUST_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) =>
              stepValue(nativeEvent.actionName === 'increment' ? 1 : -1)
            }
            aria-label={name}
            aria-disabled={disabled}
            // The native range accepts only integers, so it is given in steps.
            aria-valuemin={scale.min / scale.step}
            aria-valuemax={scale.max / scale.step}
            aria-valuenow={value / scale.step}
            aria-valuetext={valueText}
            onLayout={handleLayout}
            style={styles.slider}
          >
            <Row gap="xs" align="baseline">
              <AppText
                color="onSurfaceVariant"
                maxFontSizeMultiplier={maxFontScale}
                style={styles.name}
              >
                {name}
              </AppText>
              <AppText
                variant="titleMedium"
                color={disabled ? 'onSurfaceVariant' : 'onSurface'}
                isTabular
                maxFontSizeMultiplier={maxFontScale}
              >
                {valueText}
              </AppText>
            </Row>
            <View aria-hidden style={styles.trackArea}>
              <Slider
                value={value}
                minimumValue={scale.min}
                maximumValue={scale.max}
                step={scale.step}
                disabled={disabled}
                thumbSize={2 * TRACK_INSET}
                thumbTintColor={activeColor}
                minimumTrackTintColor={activeColor}
                maximumTrackTintColor={colors.outlineVariant}
                // Only a hardware keyboard reaches the native control.
                onValueChange={nextValue => changeValue('saveValue', snapToScale(nextValue, scale))}
                style={styles.track}
              />
            </View>
          </View>
        </GestureDetector>
        <StepButton
          icon={Plus}
          label={t('session.increase', { name })}
          disabled={disabled || value >= scale.max}
          onPress={() => stepValue(1)}
        />
      </Row>
      {isExplained && (
        <AppText variant="bodySmall" color="onSurfaceVariant" style={styles.explanation}>
          {explanation}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, minHeight: size.touchTarget },
  name: { flex: 1 },
  trackArea: {
    height: TRACK_HEIGHT,
    justifyContent: 'center',
    marginHorizontal: Platform.select({ android: TRACK_INSET - SEEK_BAR_PADDING, default: 0 }),
    pointerEvents: 'none',
  },
  track: { height: TRACK_HEIGHT },
  explanation: { paddingHorizontal: size.touchTarget + spacing.xs, paddingBottom: spacing.sm },
});
