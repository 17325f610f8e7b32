import { View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { opacity, radius } from '../theme/tokens';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'disabled' | 'style' | 'testID'
> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch. It draws the Material 3 track, which Paper's Switch lacks. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const styles = useStyles();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View
          style={[styles.track, value && styles.checkedTrack, rowProps.disabled && styles.disabled]}
        >
          <View style={value ? styles.checkedThumb : styles.thumb} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: 52,
    height: 32,
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceContainerHigh,
  },
  checkedTrack: { borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: {
    width: 16,
    height: 16,
    marginLeft: 6,
    borderRadius: radius.full,
    backgroundColor: colors.outline,
  },
  checkedThumb: {
    width: 24,
    height: 24,
    marginLeft: 22,
    borderRadius: radius.full,
    backgroundColor: colors.onPrimary,
  },
  disabled: { opacity: opacity.disabled },
}));
