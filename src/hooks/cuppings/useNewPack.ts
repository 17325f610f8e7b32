import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { v4 as createUuid } from 'uuid';

import { useDataClient } from '../../context/DataClientContext';

/**
 * Returns a function that opens the pack form for `beanId`, or the bean form and then the pack form.
 * `onCreated` is called when the user returns with the pack saved.
 */
export function useNewPack(onCreated: (packId: string) => void) {
  const navigation = useNavigation();
  const { queries } = useDataClient();
  const newPackIdRef = useRef<string>(undefined);

  const handleFocus = useEffectEvent(() => {
    const packId = newPackIdRef.current;
    if (packId !== undefined && queries.getDocument('packs', packId)) {
      newPackIdRef.current = undefined;
      onCreated(packId);
    }
  });
  useEffect(() => navigation.addListener('focus', () => handleFocus()), [navigation]);

  return function openNewPackForm(beanId?: string) {
    const packId = createUuid();
    newPackIdRef.current = packId;
    if (beanId === undefined) {
      navigation.navigate('BeanForm', { nextPackId: packId });
    } else {
      navigation.navigate('PackForm', { beanId, newPackId: packId });
    }
  };
}
