import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { BoundFieldProps } from '../../hooks/useBoundField';
import { FormTextField } from '../form/FormTextField';

interface InviteCodeFieldProps<Values extends FieldValues, Output> extends BoundFieldProps<
  Values,
  Output
> {
  returnKeyType: 'next' | 'done';
  autoFocus?: boolean;
  onSubmitEditing(): void;
}

export function InviteCodeField<Values extends FieldValues, Output>(
  props: InviteCodeFieldProps<Values, Output>,
) {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...props}
      label={t('auth.invite.code')}
      hint={t('auth.invite.codeHint')}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
    />
  );
}
