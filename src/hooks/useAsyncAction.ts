import { useRef, useState } from 'react';

import { useToast } from '../context/ToastContext';

/** `run` ignores a call made while another is pending, and shows a rejection as a toast. */
export function useAsyncAction<Args extends unknown[]>(action: (...args: Args) => unknown) {
  const { showError } = useToast();
  const [isBusy, setIsBusy] = useState(false);
  // State updates too late to reject a second tap within the same frame.
  const isRunningRef = useRef(false);

  async function run(...args: Args): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsBusy(true);
    try {
      await action(...args);
    } catch (error) {
      showError(error);
    } finally {
      isRunningRef.current = false;
      setIsBusy(false);
    }
  }

  return { run, isBusy };
}
