import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { REQUIRED_ATTRIBUTES, STANDARD_ATTRIBUTES } from '../../../domain/scoring';
import type { SetupValues } from '../../hooks/cuppings/setupValues';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';

export function AttributeChips() {
  const { t } = useTranslation();
  const { field } = useController<SetupValues, 'attributes'>({ name: 'attributes' });
  return (
    <ChipRow>
      {STANDARD_ATTRIBUTES.map(attribute => (
        <Chip
          key={attribute}
          label={t(`attributes.${attribute}`)}
          isLocked={REQUIRED_ATTRIBUTES.includes(attribute)}
          isSelected={field.value.includes(attribute)}
          onPress={() =>
            field.onChange(
              STANDARD_ATTRIBUTES.filter(other =>
                other === attribute ? !field.value.includes(other) : field.value.includes(other),
              ),
            )
          }
        />
      ))}
    </ChipRow>
  );
}
