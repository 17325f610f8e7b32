import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, size } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { Icon } from '../Icon';

/** The check box of a picker row. The row itself carries the role and the state. */
export function SelectionMark({
  isSelected,
  isLocked,
}: {
  isSelected: boolean;
  isLocked?: boolean;
}) {
  const { colors } = useAppTheme();
  const styles = useStyles();
  if (isLocked) {
    return <Icon source={Lock} size={size.iconLarge} color={colors.onSurfaceVariant} />;
  }
  return (
    <View style={[styles.box, isSelected && styles.selected]}>
      {isSelected && <Icon source={Check} size={size.iconSmall} color={colors.onPrimary} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    width: size.iconLarge,
    height: size.iconLarge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.chip,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
