import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getToday, parseCalendarDate, toCalendarDate } from '../../../domain/calendarDate';
import { useFormatters } from '../../context/LanguageContext';
import { useServices } from '../../context/ServicesContext';
import { useBoundField, type BoundFieldProps } from '../../hooks/useBoundField';
import { useAppTheme } from '../../theme/useAppTheme';
import type { FieldProps } from './FieldBox';
import { SelectField } from './SelectField';

/** The field's value is a `CalendarDate`. */
export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: BoundFieldProps<Values, Output> & Omit<FieldProps, 'error'>) {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const { dark } = useAppTheme();
  const { language, formatRelativeDate } = useFormatters();
  const { value, onChange, error } = useBoundField({ control, name });
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  return (
    <>
      <SelectField
        {...fieldProps}
        icon={Calendar}
        valueText={value ? formatRelativeDate(value) : undefined}
        error={error}
        onPress={() => setIsPickerVisible(true)}
      />
      <DatePicker
        isVisible={isPickerVisible}
        date={parseCalendarDate(value || getToday())}
        locale={language}
        isDark={dark}
        confirmLabel={t('common.done')}
        cancelLabel={t('common.cancel')}
        onConfirm={date => {
          setIsPickerVisible(false);
          onChange(toCalendarDate(date));
        }}
        onCancel={() => setIsPickerVisible(false)}
      />
    </>
  );
}
