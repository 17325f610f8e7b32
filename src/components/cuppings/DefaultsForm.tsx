import type { ReactNode } from 'react';
import { FormProvider, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { DefaultsFields } from '../../../domain/formSchemas';
import { isChiefOrOwner } from '../../../domain/permissions';
import { useMember } from '../../context/MemberContext';
import { useDefaultsForm } from '../../hooks/cuppings/useDefaultsForm';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Screen } from '../Screen';
import { SwitchRow } from '../SwitchRow';
import { SetupFields } from './SetupFields';

export function DefaultsForm({
  header,
  defaults,
}: {
  header: ReactNode;
  defaults: DefaultsFields;
}) {
  const { t } = useTranslation();
  const member = useMember();
  const { form, save } = useDefaultsForm(defaults);
  const { field: shareField } = useController({ control: form.control, name: 'shareByDefault' });

  return (
    <FormProvider {...form}>
      <Screen
        isScrollable
        testID="defaults-form"
        header={header}
        footer={<Button label={t('common.save')} onPress={save.run} isBusy={save.isBusy} />}
      >
        <AppText color="onSurfaceVariant">{t('cuppings.defaults.description')}</AppText>
        <SetupFields />
        {isChiefOrOwner(member) && (
          <Card variant="list">
            <SwitchRow
              title={t('cuppings.defaults.share')}
              subtitle={t('cuppings.defaults.shareHint')}
              value={shareField.value}
              onChange={shareField.onChange}
            />
          </Card>
        )}
      </Screen>
    </FormProvider>
  );
}
