import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { useIssueMessage } from './useIssueMessage';

export interface BoundFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A form field's value and handlers, with its error translated. */
export function useBoundField<Values extends FieldValues, Output>(
  props: BoundFieldProps<Values, Output>,
) {
  const { field, fieldState } = useController(props);
  return { ...field, error: useIssueMessage(fieldState.error) };
}
