import { randomUUID } from 'node:crypto';
import {
  buildBean,
  buildDefaults,
  buildOwnership,
  buildPack,
  buildPackCodeReservation,
  buildParticipant,
  buildScore,
  createInitialScoreFields,
  INITIAL_DEFAULTS,
} from '../../../domain/documentBuilders';
import { buildDraftSession } from '../../../domain/sessionBuilder';

export const COMPANY_ID = 'roastery';
export const COMPANY_FILTER = ['companyId', '==', COMPANY_ID];
export const NOW = 1_700_000_000_000;

export function createMember(userId, role, companyId = COMPANY_ID) {
  const email = `${userId}@example.com`;
  return { id: userId, userId, companyId, role, email, displayName: userId, joinedAt: NOW };
}

/** `author` creates the documents that belong to none of the identities under test. */
export const MEMBERS = {
  owner: createMember('owner', 'owner'),
  chief: createMember('chief', 'chief'),
  author: createMember('author', 'chief'),
  participant: createMember('participant', 'barista'),
  nonParticipant: createMember('nonParticipant', 'barista'),
  otherOwner: createMember('otherOwner', 'owner', 'other-roastery'),
};

function createOwnership(userId) {
  return buildOwnership(randomUUID(), { userId, companyId: COMPANY_ID }, NOW);
}

export function createBean(userId) {
  return buildBean(createOwnership(userId), {
    name: 'Guji Hambela',
    originCountry: 'ET',
    region: 'Guji',
    lot: '',
    process: 'washed',
    roastProfile: 'light',
    grindProfile: '',
    notes: '',
  });
}

export function createPack(userId, bean, fields = {}) {
  return buildPack(createOwnership(userId), bean.id, {
    packCode: randomUUID().slice(0, 8).toUpperCase(),
    roastDate: '2023-11-01',
    weightG: 250,
    remainingG: 200,
    ...fields,
  });
}

export function createDefaults(userId) {
  return buildDefaults(userId, INITIAL_DEFAULTS, NOW);
}

/** Returns a session with its samples. `fields` overrides the fields of the session form. */
export function createTable(userId, { status = 'draft', sampleCount = 2, ...fields } = {}) {
  const bean = createBean(userId);
  const { session, samples } = buildDraftSession(
    fields.ownership ?? createOwnership(userId),
    {
      ...INITIAL_DEFAULTS,
      title: 'Morning table',
      date: '2023-11-14',
      blind: false,
      shared: false,
      participantIds: [],
      ...fields,
    },
    Array.from({ length: sampleCount }, () => ({ bean, pack: createPack(userId, bean) })),
  );
  return { session: { ...session, status }, samples };
}

/** Returns another version of the draft `session`, with new sample ids. */
export function editTable({ session }, fields = {}) {
  const ownership = buildOwnership(session.id, MEMBERS[session.createdBy], NOW, session);
  return createTable(session.createdBy, { ownership, ...fields });
}

/** An open session of `author`, shared with everyone in the company but `nonParticipant`. */
export function createSharedTable(fields = {}) {
  const participantIds = ['owner', 'chief', 'participant', 'removedMember'];
  return createTable('author', { status: 'open', shared: true, participantIds, ...fields });
}

export function createScore(userId, session, fields = {}, updatedAt = NOW) {
  return buildScore(
    { session, sampleId: session.sampleIds[0], userId },
    { ...createInitialScoreFields(session), submitted: true, ...fields },
    updatedAt,
  );
}

export function createParticipant(userId, session) {
  return buildParticipant(session, { userId, displayName: userId }, 1, NOW);
}

export function toSet(collection, data) {
  return { collection, id: data.id, data };
}

export function toDelete(collection, { id }) {
  return { collection, id, data: null };
}

export function getPackWrites(pack) {
  return [toSet('packs', pack), toSet('packCodes', buildPackCodeReservation(pack))];
}

export function getTableWrites({ session, samples }, previousTable?) {
  return [
    toSet('sessions', session),
    ...samples.map(sample => toSet('samples', sample)),
    ...(previousTable?.samples ?? []).map(sample => toDelete('samples', sample)),
  ];
}

/** One copy of `document` for each field: with the field missing, null, or of another type. */
export function createMalformedVariants(document) {
  return Object.entries(document).flatMap(([field, value]) => {
    const { [field]: omittedValue, ...otherFields } = document;
    return [
      [`without ${field}`, otherFields],
      [`with a null ${field}`, { ...document, [field]: null }],
      [`with a mistyped ${field}`, { ...document, [field]: typeof value === 'string' ? 1 : '1' }],
    ];
  });
}
