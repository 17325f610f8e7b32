import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { createThemedStyles } from '../theme/createThemedStyles';
import { PROMINENT_FONT_SCALE, radius, size, spacing } from '../theme/tokens';
import { AppText } from './AppText';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <TouchableRipple
            key={option.value}
            borderless
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText
              variant="labelLarge"
              maxFontSizeMultiplier={PROMINENT_FONT_SCALE}
              color={isSelected ? 'onPrimary' : 'onSurfaceVariant'}
            >
              {option.label}
            </AppText>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.hero,
    backgroundColor: colors.surfaceContainerHigh,
  },
  segment: {
    flexGrow: 1,
    minHeight: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.full,
  },
  selected: { backgroundColor: colors.primary },
}));
