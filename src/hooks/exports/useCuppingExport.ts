import { useState } from 'react';

import type { Comparison } from '../../../domain/comparison';
import type { Session } from '../../../domain/documents';
import { useServices } from '../../context/ServicesContext';
import { shareCuppingCsv } from '../../exports/csv/cuppingCsv';
import { getFileName } from '../../exports/fileName';
import { buildReportHtml } from '../../exports/report/reportHtml';
import { useAsyncAction } from '../useAsyncAction';
import { useDocument } from '../useDocument';
import { useCsvLocale } from './useCsvLocale';

/** Exports what `comparison` holds, so it needs no connection. */
export function useCuppingExport(session: Session, comparison: Comparison) {
  const { sharing } = useServices();
  const { document: company } = useDocument('companies', session.companyId);
  const { locale, setDecimalSeparator } = useCsvLocale();
  const [includesNames, setIncludesNames] = useState(false);

  const pdf = useAsyncAction(() =>
    sharing.sharePdf({
      fileName: getFileName(session.date, session.title, 'pdf'),
      html: buildReportHtml(locale, {
        session,
        comparison,
        companyName: company?.name ?? '',
        includesNames,
      }),
    }),
  );
  const csv = useAsyncAction(() => shareCuppingCsv(sharing, locale, { session, comparison }));

  return {
    pdf,
    csv,
    includesNames,
    setIncludesNames,
    decimalSeparator: locale.decimalSeparator,
    setDecimalSeparator,
  };
}
