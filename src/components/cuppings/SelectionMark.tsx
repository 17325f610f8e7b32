import Lock from 'lucide-react-native/icons/lock';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';

import { size } from '../../theme/tokens';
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
  const checkBox = isSelected ? SquareCheck : Square;
  return (
    <Icon
      source={isLocked ? Lock : checkBox}
      size={size.iconLarge}
      color={isSelected && !isLocked ? colors.primary : colors.onSurfaceVariant}
    />
  );
}
