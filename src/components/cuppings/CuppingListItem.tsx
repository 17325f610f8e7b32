import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Session } from '../../../domain/documents';
import { useOwnTotal } from '../../hooks/cuppings/useOwnTotal';
import { useRowPrefetch } from '../../hooks/cuppings/useRowPrefetch';
import { CuppingRow } from './CuppingRow';

export const CuppingListItem = memo(function CuppingListItem({ session }: { session: Session }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const total = useOwnTotal(session);
  useRowPrefetch(session);
  return (
    <CuppingRow
      session={session}
      detail={t(session.blind ? 'cuppings.list.blindSamples' : 'counts.beans', {
        count: session.beanCount,
      })}
      total={total}
      onPress={() => navigation.navigate('Session', { sessionId: session.id })}
    />
  );
});
