import { useCallback, useMemo, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '../../domain/errors';
import { Toast, type ToastContent } from '../components/Toast';
import { createRequiredContext } from './requiredContext';

interface ToastControls {
  showMessage(message: string): void;
  showError(error: unknown): void;
}

const [ToastContext, useToast] = createRequiredContext<ToastControls>('ToastContext');

export { useToast };

export function ToastProvider({ children }: PropsWithChildren) {
  const { i18n } = useTranslation();
  const [toast, setToast] = useState<ToastContent | null>(null);
  const hideToast = useCallback(() => setToast(null), []);
  const controls = useMemo<ToastControls>(
    () => ({
      showMessage: message => setToast({ message, isError: false }),
      showError: error =>
        setToast({ message: i18n.t(`errors.${getErrorCode(error)}`), isError: true }),
    }),
    [i18n],
  );

  return (
    <ToastContext value={controls}>
      {children}
      {toast && <Toast content={toast} onDismiss={hideToast} />}
    </ToastContext>
  );
}
