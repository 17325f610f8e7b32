import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { defaultsSchema, type DefaultsFields } from '../../../domain/formSchemas';
import { useDataClient } from '../../context/DataClientContext';
import { useFormatters } from '../../context/LanguageContext';
import { useToast } from '../../context/ToastContext';
import { saveDefaults } from '../../data/writes/profileWrites';
import { useAsyncAction } from '../useAsyncAction';
import { useCloseScreen } from '../useCloseScreen';
import { useDiscardGuard } from '../useDiscardGuard';
import { getSetupValues } from './setupValues';

export function useDefaultsForm(defaults: DefaultsFields) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const client = useDataClient();
  const closeScreen = useCloseScreen();
  const { showMessage } = useToast();
  const form = useForm({
    resolver: valibotResolver(defaultsSchema),
    defaultValues: {
      ...getSetupValues(defaults, formatters),
      shareByDefault: defaults.shareByDefault,
    },
  });
  const { allowLeave } = useDiscardGuard(form.formState.isDirty);

  async function saveFields(fields: DefaultsFields) {
    await saveDefaults(client, fields);
    allowLeave();
    showMessage(t('cuppings.defaults.saved'));
    closeScreen();
  }

  return { form, save: useAsyncAction(form.handleSubmit(saveFields)) };
}
