import { useImperativeHandle, useState } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { BeanFields } from '../../../domain/documents';
import { useFormatters } from '../../context/LanguageContext';
import { useBoundField } from '../../hooks/useBoundField';
import { SelectField } from '../form/SelectField';
import { Sheet } from '../Sheet';
import { CountryList } from './CountryList';

export function CountryField({ control }: { control: Control<BeanFields> }) {
  const { t } = useTranslation();
  const { getCountryName } = useFormatters();
  const { value, onChange, ref, error } = useBoundField({ control, name: 'originCountry' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = t('beans.form.originCountry');
  // The form focuses its first invalid field, which may be scrolled out of view.
  useImperativeHandle(ref, () => ({ focus: () => setIsPickerOpen(true) }), []);

  function selectCountry(countryCode: string): void {
    setIsPickerOpen(false);
    onChange(countryCode);
  }

  return (
    <>
      <SelectField
        label={label}
        valueText={getCountryName(value)}
        placeholder={t('beans.country.placeholder')}
        error={error}
        onPress={() => setIsPickerOpen(true)}
      />
      <Sheet
        isFullHeight
        isVisible={isPickerOpen}
        title={label}
        onDismiss={() => setIsPickerOpen(false)}
      >
        <CountryList selectedCode={value} onSelect={selectCountry} />
      </Sheet>
    </>
  );
}
