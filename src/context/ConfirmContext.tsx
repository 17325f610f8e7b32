import { useCallback, useRef, useState, type PropsWithChildren } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmDialog, type ConfirmOptions } from '../components/ConfirmDialog';
import { ModalBackground } from '../components/ModalBackground';
import { createRequiredContext } from './requiredContext';

/** Resolves to `false` when the dialog is cancelled, dismissed or replaced by another. */
type Confirm = (options: ConfirmOptions) => Promise<boolean>;

const [ConfirmContext, useConfirm] = createRequiredContext<Confirm>('ConfirmContext');

export { useConfirm };

export function ConfirmProvider({ children }: PropsWithChildren) {
  const [options, setOptions] = useState<ConfirmOptions | null>(null);
  const resolveRef = useRef<(isConfirmed: boolean) => void>(null);

  const confirm = useCallback<Confirm>(nextOptions => {
    Keyboard.dismiss();
    resolveRef.current?.(false);
    setOptions(nextOptions);
    return new Promise(resolve => {
      resolveRef.current = resolve;
    });
  }, []);

  function handleAnswer(isConfirmed: boolean) {
    setOptions(null);
    resolveRef.current?.(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      <ModalBackground isCovered={!!options}>{children}</ModalBackground>
      {options && <ConfirmDialog {...options} onAnswer={handleAnswer} />}
    </ConfirmContext>
  );
}
