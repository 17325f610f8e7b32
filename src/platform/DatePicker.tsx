import DateTimePickerModal from 'react-native-modal-datetime-picker';

import type { DatePickerProps } from './services';

/** On Android the dialog takes its colours from `styles.xml` and its month names from the system. */
export function DatePicker({ isDark, confirmLabel, cancelLabel, ...pickerProps }: DatePickerProps) {
  return (
    <DateTimePickerModal
      {...pickerProps}
      mode="date"
      isDarkModeEnabled={isDark}
      themeVariant={isDark ? 'dark' : 'light'}
      confirmTextIOS={confirmLabel}
      cancelTextIOS={cancelLabel}
      positiveButton={{ label: confirmLabel }}
      negativeButton={{ label: cancelLabel }}
    />
  );
}
