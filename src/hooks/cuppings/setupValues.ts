import type { CuppingSetup } from '../../../domain/documents';
import type { Formatters } from '../../i18n/formatters';

export type SetupValues = ReturnType<typeof getSetupValues>;

/** `setup` as the form's fields hold it, with numbers as text. */
export function getSetupValues(setup: CuppingSetup, { formatInputNumber }: Formatters) {
  return {
    form: setup.form,
    attributes: setup.attributes,
    cupsPerSample: formatInputNumber(setup.cupsPerSample),
    ratioGPer100ml: formatInputNumber(setup.ratioGPer100ml),
    waterTempC: formatInputNumber(setup.waterTempC),
    grindProfile: setup.grindProfile,
  };
}
