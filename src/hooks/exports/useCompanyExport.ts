import { useEffect, useRef, useState } from 'react';

import { useMember } from '../../context/MemberContext';
import { useServices } from '../../context/ServicesContext';
import {
  shareCompanyCsv,
  type CompanyTable,
  type ExportProgress,
} from '../../exports/csv/companyCsv';
import type { CsvLocale } from '../../exports/csv/csvFormat';
import { useAsyncAction } from '../useAsyncAction';

interface ActiveExport {
  table: CompanyTable;
  /** Null until the server has counted the rows. */
  progress: ExportProgress | null;
}

/** Runs one export at a time, with the screen kept awake. Unmounting cancels it. */
export function useCompanyExport(locale: CsvLocale, companyName: string) {
  const { firebase, sharing, keepAwake } = useServices();
  const actor = useMember();
  const [activeExport, setActiveExport] = useState<ActiveExport | null>(null);
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const { run } = useAsyncAction(async (table: CompanyTable) => {
    const fallbackName = locale.t('comparison.formerMember');
    controllerRef.current = new AbortController();
    setActiveExport({ table, progress: null });
    keepAwake.activate();
    try {
      await shareCompanyCsv(sharing, locale, {
        table,
        source: { firestore: firebase.firestore, actor, fallbackName },
        companyName,
        signal: controllerRef.current.signal,
        onProgress: progress => setActiveExport({ table, progress }),
      });
    } finally {
      keepAwake.deactivate();
      setActiveExport(null);
    }
  });

  return { activeExport, startExport: run, cancelExport: () => controllerRef.current?.abort() };
}
