import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { BoundFieldProps } from '../../hooks/useBoundField';
import { FormTextField } from './FormTextField';

export function DisplayNameField<Values extends FieldValues, Output>({
  onSubmit,
  ...fieldProps
}: BoundFieldProps<Values, Output> & { autoFocus?: boolean; onSubmit(): void }) {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...fieldProps}
      label={t('auth.displayName')}
      hint={t('auth.displayNameHint')}
      autoCapitalize="words"
      autoComplete="name"
      returnKeyType="done"
      onSubmitEditing={() => onSubmit()}
    />
  );
}
