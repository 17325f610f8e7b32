import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { useBoundField, type BoundFieldProps } from '../../hooks/useBoundField';
import { AppText } from '../AppText';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import type { Option } from '../SegmentedControl';
import type { FieldProps } from './FieldBox';
import { FieldMessage } from './FieldMessage';

interface FormChoiceFieldProps<Values extends FieldValues, Output>
  extends BoundFieldProps<Values, Output>, Omit<FieldProps, 'error'> {
  options: readonly Option<string>[];
}

export function FormChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  disabled,
  style,
  options,
}: FormChoiceFieldProps<Values, Output>) {
  const { value, onChange, error } = useBoundField({ control, name });
  return (
    <View role="radiogroup" aria-label={label} style={style}>
      <AppText variant="titleMedium">{label}</AppText>
      <ChipRow>
        {options.map(option => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            disabled={disabled}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipRow>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}
