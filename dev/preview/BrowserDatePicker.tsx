import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { DatePickerProps } from '../../src/platform/services';

function openDialog(dialog: HTMLDialogElement | null) {
  dialog?.showModal();
}

export function BrowserDatePicker(props: DatePickerProps) {
  if (!props.isVisible) return null;
  return (
    <dialog
      ref={openDialog}
      className="date-picker"
      lang={props.locale}
      style={{ colorScheme: props.isDark ? 'dark' : 'light' }}
      onCancel={props.onCancel}
    >
      <form action={formData => props.onConfirm(parseISO(String(formData.get('date'))))}>
        <input type="date" name="date" required defaultValue={format(props.date, 'yyyy-MM-dd')} />
        <footer>
          <button type="button" onClick={props.onCancel}>
            {props.cancelLabel}
          </button>
          <button type="submit">{props.confirmLabel}</button>
        </footer>
      </form>
    </dialog>
  );
}
