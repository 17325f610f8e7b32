import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { inviteCodeSchema } from '../../../domain/fieldSchemas';
import { usePendingInvite } from '../../context/PendingInviteContext';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { InviteCodeField } from './InviteCodeField';

const schema = v.object({ code: inviteCodeSchema });

/** Takes a code before sign-in, and keeps it for Company setup. */
export function InviteCodeButton() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { setCode } = usePendingInvite();

  function handleCode(code: string) {
    setIsOpen(false);
    setCode(code);
  }

  return (
    <>
      <Button variant="text" label={t('auth.invite.enter')} onPress={() => setIsOpen(true)} />
      <Sheet
        isVisible={isOpen}
        title={t('auth.invite.sheetTitle')}
        onDismiss={() => setIsOpen(false)}
      >
        <InviteCodeForm onSubmit={handleCode} />
      </Sheet>
    </>
  );
}

function InviteCodeForm({ onSubmit }: { onSubmit(code: string): void }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: valibotResolver(schema),
    defaultValues: { code: '' },
  });
  const submitForm = handleSubmit(({ code }) => onSubmit(code));
  return (
    <>
      <InviteCodeField
        control={control}
        name="code"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <Button label={t('auth.invite.use')} onPress={submitForm} />
    </>
  );
}
