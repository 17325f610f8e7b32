import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode, type ErrorCode } from '../../../domain/errors';
import { isRefusal } from '../../data/firebaseErrors';
import { useAsyncAction } from '../useAsyncAction';

/** Like `useAsyncAction`, but returns the server's refusal as a message for the form to show. */
export function useFormRequest(sendRequest: () => Promise<void>) {
  const { t } = useTranslation();
  const [refusalCode, setRefusalCode] = useState<ErrorCode | null>(null);
  const clearRefusal = () => setRefusalCode(null);

  const action = useAsyncAction(async () => {
    clearRefusal();
    try {
      await sendRequest();
    } catch (error) {
      const code = getErrorCode(error);
      if (!isRefusal(code)) {
        throw error;
      }
      setRefusalCode(code);
    }
  });

  return { ...action, refusal: refusalCode && t(`errors.${refusalCode}`), clearRefusal };
}
