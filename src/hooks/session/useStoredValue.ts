import { useEffect, useMemo, useState } from 'react';

import { useMember } from '../../context/MemberContext';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { createStoredValue } from '../../data/storedValue';

/** State that survives a restart. It is null until loaded, and `name` must not change. */
export function useStoredValue<Value>(name: string) {
  const { storage } = useServices();
  const { userId } = useMember();
  const { showError } = useToast();
  const stored = useMemo(
    () => createStoredValue<Value>(storage.settings, userId, name),
    [storage, userId, name],
  );
  const [value, setValue] = useState<Value | null>(null);

  useEffect(() => {
    void stored.read().then(loaded => setValue(current => current ?? loaded));
  }, [stored]);

  function saveValue(nextValue: Value | null): void {
    setValue(nextValue);
    stored.write(nextValue).catch(showError);
  }

  return [value, saveValue] as const;
}
