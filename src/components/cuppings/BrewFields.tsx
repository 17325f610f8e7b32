import { useFormContext, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { SCA_CUP_COUNT } from '../../../domain/scoring';
import type { SetupValues } from '../../hooks/cuppings/setupValues';
import { FormTextField } from '../form/FormTextField';
import { TextField } from '../form/TextField';
import { Row } from '../Row';

const FIELD_NAMES = ['cupsPerSample', 'ratioGPer100ml', 'waterTempC', 'grindProfile'] as const;

/** The four fields share one line only if the window is this wide and the grind is this short. */
const MIN_SINGLE_LINE_WIDTH = 380;
const MAX_SINGLE_LINE_GRIND_LENGTH = 7;

export function BrewFields({ isCupCountFixed }: { isCupCountFixed: boolean }) {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<SetupValues>();
  const { errors, defaultValues } = useFormState({ control });
  const { width, fontScale } = useWindowDimensions();
  const isSingleLine =
    width / fontScale >= MIN_SINGLE_LINE_WIDTH &&
    (defaultValues?.grindProfile ?? '').length <= MAX_SINGLE_LINE_GRIND_LENGTH &&
    !FIELD_NAMES.some(name => errors[name]);
  const style = isSingleLine ? styles.quarter : styles.half;
  const numberProps = { control, style, selectTextOnFocus: true, returnKeyType: 'next' } as const;
  const cupsLabel = t('cuppings.setup.cups');

  return (
    <Row isWrapping align="flex-start">
      {isCupCountFixed ? (
        <TextField label={cupsLabel} value={String(SCA_CUP_COUNT)} disabled style={style} />
      ) : (
        <FormTextField
          {...numberProps}
          name="cupsPerSample"
          label={cupsLabel}
          inputMode="numeric"
          onSubmitEditing={() => setFocus('ratioGPer100ml')}
        />
      )}
      <FormTextField
        {...numberProps}
        name="ratioGPer100ml"
        label={t('cuppings.setup.ratio')}
        inputMode="decimal"
        onSubmitEditing={() => setFocus('waterTempC')}
      />
      <FormTextField
        {...numberProps}
        name="waterTempC"
        label={t('cuppings.setup.water')}
        suffix="°C"
        inputMode="numeric"
        onSubmitEditing={() => setFocus('grindProfile')}
      />
      <FormTextField
        control={control}
        name="grindProfile"
        label={t('cuppings.setup.grind')}
        returnKeyType="done"
        style={style}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  quarter: { flexGrow: 1, flexBasis: '20%' },
  half: { flexGrow: 1, flexBasis: '40%' },
});
