import { valibotResolver } from '@hookform/resolvers/valibot';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm, useWatch, type FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import type * as v from 'valibot';

import { getToday, type CalendarDate } from '../../../domain/calendarDate';
import { sessionSchema, type SessionFields } from '../../../domain/formSchemas';
import { useDataClient } from '../../context/DataClientContext';
import { useFormatters } from '../../context/LanguageContext';
import { useMember } from '../../context/MemberContext';
import { useToast } from '../../context/ToastContext';
import type { CuppingPrefill } from '../../data/cuppingPrefill';
import { saveDraft } from '../../data/writes/sessionWrites';
import { useAsyncAction } from '../useAsyncAction';
import { useDiscardGuard } from '../useDiscardGuard';
import { getSetupValues } from './setupValues';

export type CuppingFormValues = v.InferInput<typeof sessionSchema>;

export interface CuppingFormOptions {
  prefill: CuppingPrefill;
  draftId?: string;
  onSaved(sessionId: string): void;
}

export function useCuppingForm({ prefill, draftId, onSaved }: CuppingFormOptions) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const client = useDataClient();
  const member = useMember();
  const { showMessage } = useToast();
  const [sessionId] = useState(() => draftId ?? createUuid());
  const [initialDate] = useState(() => prefill.date ?? getToday());

  function formatDefaultTitle(date: CalendarDate): string {
    return t('cuppings.form.defaultTitle', { date: formatters.formatShortDate(date) });
  }

  const { source } = prefill;
  const hasCustomTitle = source && source.title !== formatDefaultTitle(source.date);
  const form = useForm({
    resolver: valibotResolver(sessionSchema),
    defaultValues: {
      ...getSetupValues(prefill.setup, formatters),
      title: hasCustomTitle ? source.title : formatDefaultTitle(initialDate),
      date: initialDate,
      packIds: prefill.packIds,
      blind: prefill.blind,
      shared: prefill.shared,
      participantIds: prefill.participantIds,
    },
  });
  const { allowLeave } = useDiscardGuard(form.formState.isDirty);

  // The default title names the date, so it follows `date` until the user edits it.
  const date = useWatch({ control: form.control, name: 'date' });
  const previousDateRef = useRef(date);
  const updateDefaultTitle = useEffectEvent(() => {
    if (form.getValues('title') === formatDefaultTitle(previousDateRef.current)) {
      form.setValue('title', formatDefaultTitle(date));
    }
    previousDateRef.current = date;
  });
  useEffect(() => updateDefaultTitle(), [date]);

  async function saveFields(fields: SessionFields) {
    await saveDraft(client, member, sessionId, fields);
    allowLeave();
    onSaved(sessionId);
  }

  // The samples have no input to focus, so their error can be scrolled out of view.
  function reportMissingSamples(errors: FieldErrors<CuppingFormValues>) {
    if (errors.packIds && form.getValues('packIds').length === 0) {
      showMessage(t('validation.noSamples'));
    }
  }

  return { form, save: useAsyncAction(form.handleSubmit(saveFields, reportMissingSamples)) };
}
