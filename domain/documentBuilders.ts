import { getPackCodeId, getParticipantId, getScoreId } from './documentIds';
import type {
  Bean,
  BeanFields,
  Defaults,
  Member,
  OwnedDocument,
  Pack,
  PackCodeReservation,
  PackFields,
  Participant,
  Score,
  ScoreFields,
  Session,
  Timestamp,
} from './documents';
import type { DefaultsFields } from './formSchemas';
import { calculateTotal, createInitialSheet, STANDARD_ATTRIBUTES } from './scoring';

export const INITIAL_DEFAULTS: DefaultsFields = {
  form: 'standard',
  attributes: [...STANDARD_ATTRIBUTES],
  cupsPerSample: 5,
  ratioGPer100ml: 5.5,
  waterTempC: 93,
  grindProfile: '',
  shareByDefault: false,
};

/** An `updatedAt` that is newer than `previous` even when the clock that gave `now` is behind. */
export function getNextUpdatedAt(now: Timestamp, previous?: { updatedAt: Timestamp }): Timestamp {
  return Math.max(now, (previous?.updatedAt ?? 0) + 1);
}

export function buildOwnership(
  id: string,
  creator: Pick<Member, 'userId' | 'companyId'>,
  now: Timestamp,
  previous?: OwnedDocument,
): OwnedDocument {
  return {
    id,
    companyId: previous?.companyId ?? creator.companyId,
    createdBy: previous?.createdBy ?? creator.userId,
    createdAt: previous?.createdAt ?? now,
    updatedAt: getNextUpdatedAt(now, previous),
  };
}

export function buildBean(ownership: OwnedDocument, fields: BeanFields, archived = false): Bean {
  return { ...fields, ...ownership, archived };
}

export function buildPack(ownership: OwnedDocument, beanId: string, fields: PackFields): Pack {
  return { ...fields, ...ownership, beanId };
}

export function buildPackCodeReservation(pack: Pack): PackCodeReservation {
  return {
    id: getPackCodeId(pack.beanId, pack.packCode),
    companyId: pack.companyId,
    beanId: pack.beanId,
    packId: pack.id,
    createdBy: pack.createdBy,
  };
}

export function buildDefaults(
  userId: string,
  fields: DefaultsFields,
  updatedAt: Timestamp,
): Defaults {
  return { ...fields, id: userId, userId, updatedAt };
}

export function createInitialScoreFields(session: Session): ScoreFields {
  return {
    ...createInitialSheet(session.form, session.attributes),
    defectTypes: [],
    descriptors: [],
    customDescriptors: [],
    notes: '',
    submitted: false,
  };
}

export function buildScore(
  key: { session: Session; sampleId: string; userId: string },
  fields: ScoreFields,
  updatedAt: Timestamp,
): Score {
  const { session, sampleId, userId } = key;
  return {
    ...fields,
    id: getScoreId(sampleId, userId),
    companyId: session.companyId,
    sessionId: session.id,
    sampleId,
    userId,
    total: calculateTotal(fields),
    updatedAt,
  };
}

export function buildParticipant(
  session: Session,
  member: Pick<Member, 'userId' | 'displayName'>,
  submittedCount: number,
  updatedAt: Timestamp,
): Participant {
  return {
    id: getParticipantId(session.id, member.userId),
    companyId: session.companyId,
    sessionId: session.id,
    userId: member.userId,
    displayName: member.displayName,
    submittedCount,
    updatedAt,
  };
}
