import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FORM_DEFINITIONS, type ScoreForm } from '../../../domain/scoring';
import type { SetupValues } from '../../hooks/cuppings/setupValues';
import { AppText } from '../AppText';
import { SectionHeader } from '../SectionHeader';
import { AttributeChips } from './AttributeChips';
import { BrewFields } from './BrewFields';
import { ScoreFormSheet } from './ScoreFormSheet';

/** The fields that New cupping and the defaults share. It needs a `FormProvider` of `SetupValues`. */
export function SetupFields({ hint }: { hint?: string }) {
  const { t } = useTranslation();
  const { control, resetField } = useFormContext<SetupValues>();
  const { field } = useController({ control, name: 'form' });
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const form = field.value;

  function selectForm(nextForm: ScoreForm) {
    if (nextForm !== 'standard') {
      // The field is about to be hidden, where an invalid value could not be corrected.
      resetField('cupsPerSample');
    }
    field.onChange(nextForm);
    setIsSheetVisible(false);
  }

  return (
    <>
      <SectionHeader
        variant="titleMedium"
        title={t('cuppings.setup.title')}
        hint={hint}
        action={{
          label: t(`cuppings.setup.formButtons.${form}`),
          icon: ChevronDown,
          iconPosition: 'end',
          onPress: () => setIsSheetVisible(true),
        }}
      />
      <BrewFields isCupCountFixed={form !== 'standard'} />
      {form === 'standard' ? (
        <AttributeChips />
      ) : (
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {t('cuppings.setup.fixedByForm', {
            attributes: FORM_DEFINITIONS[form].attributes
              .map(attribute => t(`attributes.${attribute}`).toLowerCase())
              .join(', '),
          })}
        </AppText>
      )}
      <ScoreFormSheet
        isVisible={isSheetVisible}
        value={form}
        onSelect={selectForm}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </>
  );
}
