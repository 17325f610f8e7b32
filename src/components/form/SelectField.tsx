import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Keyboard } from 'react-native';

import { AppText } from '../AppText';
import { Icon, type IconSource } from '../Icon';
import { FieldBox, type FieldProps } from './FieldBox';

interface SelectFieldProps extends FieldProps {
  /** The chosen value as the user reads it. */
  valueText?: string;
  placeholder?: string;
  icon?: IconSource;
  onPress(): void;
}

/** Shows a value that is chosen in a picker, which `onPress` opens. */
export function SelectField({
  valueText,
  placeholder,
  icon = ChevronDown,
  onPress,
  ...fieldProps
}: SelectFieldProps) {
  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FieldBox
      {...fieldProps}
      trailing={<Icon source={icon} />}
      pressableProps={{
        role: 'button',
        'aria-label': fieldProps.label,
        'aria-valuetext': valueText,
        onPress: handlePress,
      }}
    >
      <AppText variant="bodyLarge" color={valueText ? 'onSurface' : 'onSurfaceVariant'}>
        {valueText || placeholder}
      </AppText>
    </FieldBox>
  );
}
