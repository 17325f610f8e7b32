import { valibotResolver } from '@hookform/resolvers/valibot';
import { useEffect, useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { getToday } from '../../../domain/calendarDate';
import type { Pack } from '../../../domain/documents';
import { getErrorCode } from '../../../domain/errors';
import { createPackSchema } from '../../../domain/formSchemas';
import { encodeIssue } from '../../../domain/validationIssue';
import { useConfirm } from '../../context/ConfirmContext';
import { useDataClient } from '../../context/DataClientContext';
import { useMember } from '../../context/MemberContext';
import { useToast } from '../../context/ToastContext';
import { deletePack, savePack } from '../../data/writes/inventoryWrites';
import { useAsyncAction } from '../useAsyncAction';
import { useCloseScreen } from '../useCloseScreen';
import { useDiscardGuard } from '../useDiscardGuard';

export interface PackFormOptions {
  beanId: string;
  /** The pack to edit. Without it, the form creates one. */
  pack: Pack | undefined;
  newPackId?: string;
}

const packSchema = createPackSchema(getToday);

export function usePackForm({ beanId, pack, newPackId }: PackFormOptions) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const client = useDataClient();
  const member = useMember();
  const confirm = useConfirm();
  const { showMessage } = useToast();
  const [packId] = useState(() => pack?.id ?? newPackId ?? createUuid());
  const [defaultValues] = useState(() => ({
    packCode: pack?.packCode ?? '',
    roastDate: pack?.roastDate ?? getToday(),
    weightG: String(pack?.weightG ?? ''),
    remainingG: String(pack?.remainingG ?? ''),
  }));
  const { control, handleSubmit, getValues, setValue, setError, setFocus, formState } = useForm({
    resolver: valibotResolver(packSchema),
    defaultValues,
  });
  const { isDirty, isSubmitted } = formState;
  const { allowLeave } = useDiscardGuard(isDirty);

  // A new pack is full: `remainingG` follows `weightG` until the user makes them differ.
  const isNew = !pack;
  const weightText = useWatch({ control, name: 'weightG' });
  const previousWeightTextRef = useRef(weightText);
  useEffect(() => {
    const previousWeightText = previousWeightTextRef.current;
    previousWeightTextRef.current = weightText;
    if (
      isNew &&
      weightText !== previousWeightText &&
      getValues('remainingG') === previousWeightText
    ) {
      setValue('remainingG', weightText, { shouldValidate: isSubmitted });
    }
  }, [isNew, weightText, isSubmitted, getValues, setValue]);

  function closeForm(): void {
    allowLeave();
    closeScreen();
  }

  const save = useAsyncAction(
    handleSubmit(async fields => {
      try {
        await savePack(client, member, { beanId, packId }, fields);
        closeForm();
      } catch (error) {
        if (getErrorCode(error) !== 'pack-code-taken') {
          throw error;
        }
        const message = encodeIssue({ code: 'packCodeTaken' });
        setError('packCode', { message }, { shouldFocus: true });
      }
    }),
  );

  const remove = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: t('beans.pack.deleteTitle', { packCode: defaultValues.packCode }),
      message: t('beans.pack.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deletePack(client, packId);
      showMessage(t('beans.pack.deletedToast'));
      closeForm();
    }
  });

  return { control, setFocus, save, remove };
}
