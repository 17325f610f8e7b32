import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';
import * as v from 'valibot';

import type { Bean, BeanFields } from '../../../domain/documents';
import { beanSchema } from '../../../domain/formSchemas';
import { useDataClient } from '../../context/DataClientContext';
import { useMember } from '../../context/MemberContext';
import { saveBean } from '../../data/writes/inventoryWrites';
import { useAsyncAction } from '../useAsyncAction';
import { useDiscardGuard } from '../useDiscardGuard';

const NEW_BEAN_FIELDS: BeanFields = {
  name: '',
  originCountry: '',
  region: '',
  lot: '',
  process: 'washed',
  roastProfile: 'light',
  grindProfile: '',
  notes: '',
};

/** Edits `bean`, or creates a bean when it is undefined. */
export function useBeanForm(bean: Bean | undefined, onSaved: (beanId: string) => void) {
  const client = useDataClient();
  const member = useMember();
  const [beanId] = useState(() => bean?.id ?? createUuid());
  const [defaultValues] = useState(() => (bean ? v.parse(beanSchema, bean) : NEW_BEAN_FIELDS));
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: valibotResolver(beanSchema),
    defaultValues,
  });
  const { allowLeave } = useDiscardGuard(formState.isDirty);

  const save = useAsyncAction(
    handleSubmit(async fields => {
      await saveBean(client, member, beanId, fields, bean?.archived ?? false);
      allowLeave();
      onSaved(beanId);
    }),
  );

  return { control, setFocus, save };
}
