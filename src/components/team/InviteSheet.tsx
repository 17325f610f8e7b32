import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { INVITE_ROLES } from '../../../domain/documents';
import { inviteSchema } from '../../../domain/formSchemas';
import { useFormRequest } from '../../hooks/auth/useFormRequest';
import { useInviteDelivery } from '../../hooks/team/useInviteDelivery';
import { EMAIL_INPUT_PROPS } from '../form/emailInputProps';
import { FormChoiceField } from '../form/FormChoiceField';
import { FormTextField } from '../form/FormTextField';
import { OnlineButton } from '../form/OnlineButton';
import { RefusalBanner } from '../form/RefusalBanner';
import { Sheet } from '../Sheet';

interface InviteFormProps {
  companyName: string;
  onDismiss(): void;
}

export function InviteSheet({ isVisible, ...formProps }: InviteFormProps & { isVisible: boolean }) {
  const { t } = useTranslation();
  return (
    <Sheet isVisible={isVisible} title={t('team.invite.title')} onDismiss={formProps.onDismiss}>
      <InviteForm {...formProps} />
    </Sheet>
  );
}

function InviteForm({ companyName, onDismiss }: InviteFormProps) {
  const { t } = useTranslation();
  const { createInvite } = useInviteDelivery(companyName);
  const { control, handleSubmit } = useForm({
    resolver: valibotResolver(inviteSchema),
    defaultValues: { email: '', role: 'barista' as const },
  });
  const role = useWatch({ control, name: 'role' });
  const request = useFormRequest(
    handleSubmit(async fields => {
      await createInvite(fields);
      onDismiss();
    }),
  );

  return (
    <>
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        label={t('auth.email')}
        hint={t('team.invite.emailHint')}
        autoComplete="off"
        autoFocus
        returnKeyType="done"
      />
      <FormChoiceField
        control={control}
        name="role"
        label={t('team.role')}
        hint={t(`team.roleDescriptions.${role}`)}
        options={INVITE_ROLES.map(value => ({ value, label: t(`roles.${value}`) }))}
      />
      <RefusalBanner message={request.refusal} />
      <OnlineButton label={t('team.invite.send')} onPress={request.run} isBusy={request.isBusy} />
    </>
  );
}
