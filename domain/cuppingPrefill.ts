import type { Bean, CuppingSetup, Member, Pack, Sample, Session } from './documents';
import { MAX_PARTICIPANT_COUNT } from './limits';
import { isParticipant, type Actor } from './permissions';
import { STANDARD_ATTRIBUTES } from './scoring';

/** The first of `sessions` that `actor` cupped and that is not concealed. */
export function findLastSession(actor: Actor, sessions: readonly Session[]): Session | undefined {
  return sessions.find(session => isParticipant(actor, session) && !session.concealed);
}

function createNameComparator() {
  const collator = new Intl.Collator();
  return (first: Sample, second: Sample) =>
    collator.compare(first.beanName, second.beanName) ||
    collator.compare(first.packId, second.packId);
}

/** The pack of each sample, in table order; by name while concealed, so that the order stays secret. */
export function getTablePackIds(session: Session, samples: readonly Sample[]): string[] {
  return samples
    .filter(sample => session.sampleIds.includes(sample.id))
    .sort(
      session.concealed
        ? createNameComparator()
        : (first, second) => first.position - second.position,
    )
    .map(sample => sample.packId);
}

/** The distinct `lastPackIds` that are in stock, else the newest pack. Archived beans are skipped. */
export function suggestPackIds(
  lastPackIds: readonly string[],
  packsInStock: readonly Pack[],
  activeBeans: readonly Bean[],
): string[] {
  const activeBeanIds = new Set(activeBeans.map(bean => bean.id));
  const packs = packsInStock.filter(pack => activeBeanIds.has(pack.beanId));
  const packIds = new Set(packs.map(pack => pack.id));
  const repeatedIds = [...new Set(lastPackIds)].filter(packId => packIds.has(packId));
  if (repeatedIds.length > 0 || packs.length === 0) {
    return repeatedIds;
  }
  return [packs.reduce((newest, pack) => (pack.createdAt > newest.createdAt ? pack : newest)).id];
}

/**
 * `actor` and the cuppers of `sharedSession` who are still members. Without such a session it is the
 * whole team, if that is within the participant limit.
 */
export function suggestParticipantIds(
  actor: Actor,
  members: readonly Member[],
  sharedSession: Session | undefined,
): string[] {
  const memberIds = members
    .map(member => member.userId)
    .filter(userId => sharedSession?.participantIds.includes(userId) ?? true);
  const userIds = [...new Set([actor.userId, ...memberIds])];
  return userIds.length > MAX_PARTICIPANT_COUNT ? [actor.userId] : userIds;
}

/** An SCA form fixes the attributes and the cup count, so those come from `defaults`. */
export function getSessionSetup(session: Session, defaults: CuppingSetup): CuppingSetup {
  const { form, ratioGPer100ml, waterTempC, grindProfile } = session;
  const isStandard = form === 'standard';
  return {
    form,
    ratioGPer100ml,
    waterTempC,
    grindProfile,
    cupsPerSample: isStandard ? session.cupsPerSample : defaults.cupsPerSample,
    attributes: isStandard
      ? STANDARD_ATTRIBUTES.filter(attribute => session.attributes.includes(attribute))
      : defaults.attributes,
  };
}
