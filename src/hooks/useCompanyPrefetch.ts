import { useEffect } from 'react';

import type { Member } from '../../domain/documents';
import { useDataClient } from '../context/DataClientContext';
import { useFormatters } from '../context/LanguageContext';
import { waitForIdle } from '../data/idle';
import { startInventoryPrefetch } from '../data/inventoryPrefetch';
import {
  NO_SESSION_FILTERS,
  queryDocument,
  queryMembers,
  queryPendingInvites,
  querySessions,
  SESSION_PAGE_SIZE,
} from '../data/queries';
import { usePrefetch } from './usePrefetch';
import { useQuery } from './useQuery';

/** Caches what the tabs and New cupping need offline, once the first screen has its rows. */
export function useCompanyPrefetch(member: Member): void {
  const client = useDataClient();
  const { preloadFormats } = useFormatters();
  const { status } = useQuery(querySessions(member, NO_SESSION_FILTERS, SESSION_PAGE_SIZE));
  const isListLoading = status === 'loading';
  usePrefetch(
    isListLoading
      ? []
      : [
          queryDocument('companies', member.companyId),
          queryDocument('defaults', member.userId),
          queryMembers(member),
          queryPendingInvites(member),
        ],
  );
  useEffect(
    () => (isListLoading ? undefined : startInventoryPrefetch(client, member)),
    [client, member, isListLoading],
  );
  useEffect(() => {
    if (!isListLoading) {
      void waitForIdle().then(preloadFormats);
    }
  }, [isListLoading, preloadFormats]);
}
