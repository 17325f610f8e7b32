import type { Score } from '../../../domain/documents';
import {
  FORM_DEFINITIONS,
  getMaximumTotal,
  SCORE_FORMS,
  type Attribute,
  type CupMark,
} from '../../../domain/scoring';
import type { ScoreRow } from '../../data/exports/scorePages';
import { listDefectLabels, listDescriptorLabels } from '../../i18n/labels';
import type { ExportLocale } from '../exportLocale';
import { toDateCell, toTimestampCell, type Column } from './csvFormat';

interface SheetLayout {
  attributes: readonly Attribute[];
  marks: readonly CupMark[];
}

const LIST_SEPARATOR = ', ';

/** The attributes and marks of every form, for a file that mixes forms. */
export const COMBINED_SHEET_LAYOUT: SheetLayout = {
  attributes: [...new Set(SCORE_FORMS.flatMap(form => FORM_DEFINITIONS[form].attributes))],
  marks: [...new Set(SCORE_FORMS.flatMap(form => FORM_DEFINITIONS[form].marks))],
};

/** The `#` keeps a spreadsheet from reading "1, 3" as a number. */
function formatCupIndexes(cupIndexes: readonly number[] = []): string {
  return [...cupIndexes]
    .sort()
    .map(index => `#${index + 1}`)
    .join(LIST_SEPARATOR);
}

function getSheetColumns({ t }: ExportLocale, layout: SheetLayout): Column<ScoreRow>[] {
  const formatListedDescriptors = ({ descriptors }: Score) =>
    listDescriptorLabels(t, { descriptors, customDescriptors: [] }).join(LIST_SEPARATOR);
  const defectColumn: Column<ScoreRow> = [
    t('exports.columns.defectTypes'),
    row => listDefectLabels(t, row.score).join(LIST_SEPARATOR),
  ];
  return [
    [t('exports.columns.total'), row => row.score.total],
    [t('exports.columns.maximumTotal'), row => getMaximumTotal(row.session)],
    ...layout.attributes.map((attribute): Column<ScoreRow> => [
      t(`attributes.${attribute}`),
      row => row.score.values[attribute],
    ]),
    ...layout.marks.map((mark): Column<ScoreRow> => [
      t(`session.marks.${mark}`),
      row => formatCupIndexes(row.score.cups[mark]),
    ]),
    ...(layout.marks.includes('defective') ? [defectColumn] : []),
    [t('exports.columns.descriptors'), row => formatListedDescriptors(row.score)],
    [
      t('exports.columns.customDescriptors'),
      row => row.score.customDescriptors.join(LIST_SEPARATOR),
    ],
    [t('exports.columns.notes'), row => row.score.notes],
    [t('exports.columns.submitted'), row => t(`exports.booleans.${row.score.submitted}`)],
  ];
}

/** Columns that read `sample` are empty while the session is concealed. */
export function getScoreColumns(locale: ExportLocale, layout: SheetLayout): Column<ScoreRow>[] {
  const { t, formatters } = locale;
  return [
    [t('exports.columns.cupping'), row => row.session.title],
    [t('exports.columns.date'), row => toDateCell(row.session.date)],
    [t('exports.columns.sampleNumber'), row => row.index + 1],
    [t('exports.columns.blindCode'), ({ code }) => (code === null ? null : Number(code))],
    [t('exports.columns.bean'), row => row.sample?.beanName],
    [t('exports.columns.packCode'), row => row.sample?.packCode],
    [t('exports.columns.cupper'), row => row.cupperName],
    ...getSheetColumns(locale, layout),
    [
      t('exports.columns.country'),
      ({ sample }) => sample && formatters.getCountryName(sample.originCountry),
    ],
    [t('exports.columns.region'), row => row.sample?.region],
    [t('exports.columns.process'), ({ sample }) => sample && t(`processes.${sample.process}`)],
    [t('exports.columns.roastDate'), row => toDateCell(row.sample?.roastDate)],
    [t('exports.columns.form'), row => t(`forms.${row.score.form}`)],
    [t('exports.columns.status'), row => t(`statuses.${row.session.status}`)],
    [t('exports.columns.cups'), row => row.session.cupsPerSample],
    [t('exports.columns.ratio'), row => row.session.ratioGPer100ml],
    [t('exports.columns.water'), row => row.session.waterTempC],
    [t('exports.columns.grind'), row => row.session.grindProfile],
    [t('exports.columns.updatedAt'), row => toTimestampCell(row.score.updatedAt)],
    [t('exports.columns.userId'), row => row.score.userId],
    [t('exports.columns.companyId'), row => row.score.companyId],
    [t('exports.columns.beanId'), row => row.sample?.beanId],
    [t('exports.columns.packId'), row => row.sample?.packId],
    [t('exports.columns.sessionId'), row => row.score.sessionId],
    [t('exports.columns.sampleId'), row => row.score.sampleId],
    [t('exports.columns.scoreId'), row => row.score.id],
  ];
}
