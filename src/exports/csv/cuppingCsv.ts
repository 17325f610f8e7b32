import type { Comparison } from '../../../domain/comparison';
import type { Session } from '../../../domain/documents';
import { FORM_DEFINITIONS } from '../../../domain/scoring';
import type { Sharing } from '../../platform/services';
import { getFileName } from '../fileName';
import type { CsvLocale } from './csvFormat';
import { getScoreColumns } from './scoreColumns';
import { shareCsv } from './shareCsv';

/** One row for each score in `comparison`, in table order. */
export function shareCuppingCsv(
  sharing: Sharing,
  locale: CsvLocale,
  { session, comparison }: { session: Session; comparison: Comparison },
): Promise<void> {
  const rows = comparison.rows.flatMap(({ index, code, sample, scores }) =>
    scores.map(({ cupper, score }) => ({
      session,
      index,
      code,
      sample,
      cupperName: cupper.name,
      score,
    })),
  );
  const layout = { attributes: session.attributes, marks: FORM_DEFINITIONS[session.form].marks };
  return shareCsv(sharing, {
    fileName: getFileName(session.date, session.title, 'csv'),
    columns: getScoreColumns(locale, layout),
    pages: [rows],
    decimalSeparator: locale.decimalSeparator,
  });
}
