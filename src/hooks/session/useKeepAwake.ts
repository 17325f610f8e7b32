import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useServices } from '../../context/ServicesContext';

/** Keeps the display on while `isEnabled` and the screen is focused. */
export function useKeepAwake(isEnabled: boolean): void {
  const { keepAwake } = useServices();
  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) {
        return undefined;
      }
      keepAwake.activate();
      return () => keepAwake.deactivate();
    }, [isEnabled, keepAwake]),
  );
}
