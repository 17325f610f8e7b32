import type { Action } from '../../components/Button';
import { useDataClient } from '../../context/DataClientContext';
import { useAsyncAction } from '../useAsyncAction';
import { useIsOnline } from '../useIsOnline';

export function useAddParticipant(sessionId: string, userId: string): Omit<Action, 'label'> {
  const { callFunction } = useDataClient();
  const isOnline = useIsOnline();
  const { run, isBusy } = useAsyncAction(() =>
    callFunction('addParticipants', { sessionId, userIds: [userId] }),
  );
  return { onPress: run, isBusy, disabled: !isOnline };
}
