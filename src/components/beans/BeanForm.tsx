import { useTranslation } from 'react-i18next';

import { PROCESSES, ROAST_PROFILES, type Bean } from '../../../domain/documents';
import { useBeanForm } from '../../hooks/beans/useBeanForm';
import { FormChoiceField } from '../form/FormChoiceField';
import { FormTextField } from '../form/FormTextField';
import { Screen } from '../Screen';
import { StackHeader } from '../StackHeader';
import { CountryField } from './CountryField';
import { SaveFooter } from './SaveFooter';

interface BeanFormProps {
  /** The bean to edit. Without it, the form creates one. */
  bean: Bean | undefined;
  onSaved(beanId: string): void;
}

export function BeanForm({ bean, onSaved }: BeanFormProps) {
  const { t } = useTranslation();
  const { control, setFocus, save } = useBeanForm(bean, onSaved);
  const placeholder = t('beans.form.optional');

  return (
    <Screen
      isScrollable
      header={<StackHeader title={t(bean ? 'beans.form.editTitle' : 'beans.form.newTitle')} />}
      footer={<SaveFooter document={bean} isBusy={save.isBusy} onSave={save.run} />}
      testID="bean-form"
    >
      <FormTextField
        control={control}
        name="name"
        label={t('beans.form.name')}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('originCountry')}
      />
      <CountryField control={control} />
      <FormTextField
        control={control}
        name="region"
        label={t('beans.form.region')}
        placeholder={placeholder}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('lot')}
      />
      <FormTextField
        control={control}
        name="lot"
        label={t('beans.form.lot')}
        placeholder={placeholder}
        autoCorrect={false}
        returnKeyType="done"
      />
      <FormChoiceField
        control={control}
        name="process"
        label={t('beans.form.process')}
        options={PROCESSES.map(value => ({ value, label: t(`processes.${value}`) }))}
      />
      <FormChoiceField
        control={control}
        name="roastProfile"
        label={t('beans.form.roastProfile')}
        options={ROAST_PROFILES.map(value => ({ value, label: t(`roasts.${value}`) }))}
      />
      <FormTextField
        control={control}
        name="grindProfile"
        label={t('beans.form.grindProfile')}
        placeholder={placeholder}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('notes')}
      />
      <FormTextField
        control={control}
        name="notes"
        label={t('beans.form.notes')}
        placeholder={placeholder}
        multiline
      />
    </Screen>
  );
}
