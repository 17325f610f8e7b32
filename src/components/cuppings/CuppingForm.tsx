import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useCuppingForm, type CuppingFormOptions } from '../../hooks/cuppings/useCuppingForm';
import { Button } from '../Button';
import { FormDateField } from '../form/FormDateField';
import { FormTextField } from '../form/FormTextField';
import { Row } from '../Row';
import { Screen } from '../Screen';
import { TipCard } from '../TipCard';
import { SamplesField } from './SamplesField';
import { SetupFields } from './SetupFields';
import { VisibilityFields } from './VisibilityFields';

const MIN_TITLE_WIDTH = 180;

export function CuppingForm({ header, ...options }: CuppingFormOptions & { header: ReactNode }) {
  const { t } = useTranslation();
  const { form, save } = useCuppingForm(options);
  const { fontScale } = useWindowDimensions();
  const { prefill, draftId } = options;

  return (
    <FormProvider {...form}>
      <Screen
        isScrollable
        testID="cupping-form"
        header={header}
        footer={
          <Button
            label={t(draftId ? 'common.save' : 'common.create')}
            onPress={save.run}
            isBusy={save.isBusy}
          />
        }
      >
        {prefill.isSetupFromDefaults && <TipCard tipId="newCupping" />}
        <Row isWrapping align="flex-start">
          <FormTextField
            control={form.control}
            name="title"
            label={t('cuppings.form.title')}
            returnKeyType="done"
            selectTextOnFocus={prefill.source === undefined}
            style={[styles.title, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}
          />
          <FormDateField
            control={form.control}
            name="date"
            label={t('cuppings.form.date')}
            style={styles.date}
          />
        </Row>
        <SamplesField isTableMissing={prefill.isTableMissing} />
        <SetupFields
          hint={prefill.isSetupFromDefaults ? t('cuppings.setup.fromDefaults') : undefined}
        />
        <VisibilityFields />
      </Screen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  // The date wraps to its own line on a narrow screen; otherwise the title takes the free width.
  title: { flexGrow: 100, flexShrink: 1 },
  date: { flexGrow: 1, minWidth: 124 },
});
