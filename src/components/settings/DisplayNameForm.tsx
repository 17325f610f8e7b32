import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { displayNameSchema } from '../../../domain/fieldSchemas';
import { useDataClient } from '../../context/DataClientContext';
import { useMember } from '../../context/MemberContext';
import { saveDisplayName } from '../../data/writes/profileWrites';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { Button } from '../Button';
import { DisplayNameField } from '../form/DisplayNameField';

const schema = v.object({ displayName: displayNameSchema });

export function DisplayNameForm({ onSaved }: { onSaved(): void }) {
  const { t } = useTranslation();
  const client = useDataClient();
  const { control, handleSubmit } = useForm({
    resolver: valibotResolver(schema),
    defaultValues: { displayName: useMember().displayName },
  });
  const save = useAsyncAction(
    handleSubmit(async ({ displayName }) => {
      await saveDisplayName(client, displayName);
      onSaved();
    }),
  );

  return (
    <>
      <DisplayNameField control={control} name="displayName" autoFocus onSubmit={save.run} />
      <Button label={t('common.save')} onPress={save.run} isBusy={save.isBusy} />
    </>
  );
}
