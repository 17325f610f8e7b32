import { subDays } from 'date-fns/subDays';
import type { Role } from '../../domain/documents';
import type { SampleSource } from '../../domain/sessionBuilder';
import type { Credentials } from '../fixtures/accounts';
import { createCompany, createMember, type User } from '../fixtures/companies';
import { getDateDaysAgo } from '../fixtures/documents';
import { createBean, createPack } from '../fixtures/inventory';
import { createSession } from '../fixtures/sessions';
import { DEMO_CUPPINGS, type DemoCupping } from './demoCuppings';
import { DEMO_BEANS, type DemoBean, type DemoBeanKey } from './demoInventory';
import { createDemoScore } from './demoScores';

type Sources = Record<DemoBeanKey, SampleSource>;

const DISPLAY_NAMES: Record<Role, string> = {
  owner: 'Head Roaster',
  chief: 'Quality Lead',
  barista: 'Morning Barista',
};

async function createDemoBean(creator: User, { packs: packRows, ...fields }: DemoBean) {
  const bean = await createBean(creator, { region: '', ...fields });
  const packs = await Promise.all(
    packRows.map(([packCode, ageDays, weightG, remainingG]) =>
      createPack(creator, bean, {
        packCode,
        roastDate: getDateDaysAgo(ageDays),
        weightG,
        remainingG,
      }),
    ),
  );
  return { bean, pack: packs[0] };
}

async function createDemoCupping(
  cupping: DemoCupping,
  users: Record<Role, User>,
  sources: Sources,
) {
  const { ageDays, beanKeys, cuppers, submittedCounts, ...fields } = cupping;
  const [creator, ...participants] = cuppers.map(role => users[role]);
  // A blind table is shuffled, so its scores belong to positions and not to these beans.
  const scores = cuppers.map((role, cupperIndex) => [
    users[role].userId,
    beanKeys
      .slice(0, submittedCounts?.[cupperIndex])
      .map((key, position) => createDemoScore(key, fields.form, cupperIndex + position + ageDays)),
  ]);
  await createSession(creator!, {
    ...fields,
    date: getDateDaysAgo(ageDays),
    createdAt: subDays(Date.now(), ageDays).getTime(),
    sources: beanKeys.map(key => sources[key]),
    participants,
    scores: Object.fromEntries(scores),
  });
}

/** Creates a company with beans, packs and cuppings. Credentials are random unless given. */
export async function createDemoRoastery(credentials?: Record<Role, Credentials>) {
  const getUserOptions = (role: Role) => ({
    ...credentials?.[role],
    displayName: DISPLAY_NAMES[role],
  });
  const { company, owner } = await createCompany({ owner: getUserOptions('owner') });
  const chief = await createMember(company.id, 'chief', getUserOptions('chief'));
  const barista = await createMember(company.id, 'barista', getUserOptions('barista'));
  const users = { owner, chief, barista };

  const sourceEntries = await Promise.all(
    Object.entries(DEMO_BEANS).map(async ([key, bean]) => [key, await createDemoBean(owner, bean)]),
  );
  const sources: Sources = Object.fromEntries(sourceEntries);
  await Promise.all(DEMO_CUPPINGS.map(cupping => createDemoCupping(cupping, users, sources)));
  return { company, ...users, sources };
}
