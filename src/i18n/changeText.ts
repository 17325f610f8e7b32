import type { TFunction } from 'i18next';

import type { Score } from '../../domain/documents';
import type { ErrorCode } from '../../domain/errors';
import { FORM_DEFINITIONS } from '../../domain/scoring';
import type { UserChangeEntry } from '../data/outbox/outboxStorage';
import type { Formatters } from './formatters';
import { joinDetails, listCupMarkLabels, listDefectLabels, listDescriptorLabels } from './labels';

/** The refusals whose general error message does not say what to do with a queued change. */
const EXPLAINED_REFUSALS = [
  'session-not-open',
  'session-deleted',
  'session-state-changed',
  'not-member',
  'not-permitted',
  'pack-code-taken',
  'invalid-data',
] as const satisfies ErrorCode[];

export function getChangeName(t: TFunction, { mutation, label }: UserChangeEntry): string {
  switch (mutation.collection) {
    case 'beans':
      return mutation.document.name;
    case 'packs':
      return mutation.document.packCode;
    case 'sessions':
      return mutation.document.title;
    case 'members':
      return mutation.document.displayName;
    case 'defaults':
      return t('sync.defaultsName');
    case 'scores':
      return label
        ? (label.sampleName ?? t('session.sampleNumber', { number: label.sampleIndex + 1 }))
        : t('sync.kinds.scores');
  }
}

/** The kind of the change, and for a score its session. */
export function getChangeContext(
  t: TFunction,
  { formatShortDate }: Formatters,
  { mutation, label }: UserChangeEntry,
): string {
  const sessionParts = label ? [label.sessionTitle, formatShortDate(label.sessionDate)] : [];
  return joinDetails(t(`sync.kinds.${mutation.collection}`), ...sessionParts);
}

export function getRefusalText(t: TFunction, refusal: ErrorCode): string {
  const explained = EXPLAINED_REFUSALS.find(code => code === refusal);
  return explained ? t(`sync.refusals.${explained}`) : t(`errors.${refusal}`);
}

/** In the order of the score's form. */
export function listScoreValues(t: TFunction, { formatScaleValue }: Formatters, score: Score) {
  const { attributes, scale } = FORM_DEFINITIONS[score.form];
  return attributes
    .filter(attribute => attribute in score.values)
    .map(attribute => ({
      name: t(`attributes.${attribute}`),
      value: formatScaleValue(score.values[attribute] ?? 0, scale),
    }));
}

/** The cup marks, defect types, descriptors and notes, one non-empty line each. */
export function listScoreRemarks(t: TFunction, score: Score): string[] {
  return [
    ...listCupMarkLabels(t, score),
    listDefectLabels(t, score).join(', '),
    listDescriptorLabels(t, score).join(', '),
    score.notes,
  ].filter(line => line !== '');
}

/** The scores among `entries` as plain text. */
export function formatScoresText(
  t: TFunction,
  formatters: Formatters,
  entries: readonly UserChangeEntry[],
): string {
  const paragraphs = entries.flatMap(entry => {
    if (entry.mutation.collection !== 'scores') {
      return [];
    }
    const score = entry.mutation.document;
    return [
      `${getChangeName(t, entry)}: ${formatters.formatScore(score.total)}`,
      getChangeContext(t, formatters, entry),
      ...listScoreValues(t, formatters, score).map(({ name, value }) => `${name}: ${value}`),
      ...listScoreRemarks(t, score),
    ].join('\n');
  });
  return paragraphs.join('\n\n');
}
