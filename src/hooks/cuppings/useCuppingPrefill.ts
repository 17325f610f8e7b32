import { useEffect, useEffectEvent, useState } from 'react';

import { useDataClient } from '../../context/DataClientContext';
import { useMember } from '../../context/MemberContext';
import {
  readCuppingPrefill,
  type PrefillRequest,
  type PrefillResult,
} from '../../data/cuppingPrefill';
import { useIsOnline } from '../useIsOnline';

/** Reads the form's initial values once, so that no snapshot resets what the user has typed. */
export function useCuppingPrefill(request: PrefillRequest) {
  const client = useDataClient();
  const member = useMember();
  const isOnline = useIsOnline();
  const [result, setResult] = useState<PrefillResult>({ status: 'loading' });
  const [retryCount, setRetryCount] = useState(0);
  const isReady = result.status === 'ready';
  const readPrefill = useEffectEvent(() => readCuppingPrefill(client, member, request));

  useEffect(() => {
    let isCurrent = true;
    if (!isReady) {
      void readPrefill().then(nextResult => isCurrent && setResult(nextResult));
    }
    return () => {
      isCurrent = false;
    };
  }, [isReady, isOnline, retryCount]);

  function retry() {
    client.retry();
    setResult({ status: 'loading' });
    setRetryCount(retryCount + 1);
  }

  return { result, retry };
}
