import * as v from 'valibot';

import { createCompanySchema } from '../../domain/formSchemas';
import { canManageTeam } from '../../domain/permissions';
import { addMember } from './members';
import { requireMember, requirePermission, type MemberContext } from './shared/access';
import { requireUserEmail } from './shared/authUser';
import { defineCallable, idSchema } from './shared/callable';
import { CASCADE_OPTIONS, deleteCascade, type Cascade } from './shared/cascade';
import {
  buildQuery,
  findDocument,
  findDocuments,
  getReference,
  setDocument,
} from './shared/database';
import { createError } from './shared/errors';
import { firestore } from './shared/firebase';

const COMPANY_COLLECTIONS = [
  'invites',
  'inviteCodes',
  'beans',
  'packs',
  'packCodes',
  'sessions',
  'samples',
  'participants',
  'scores',
  'rateLimits',
] as const;

function buildCompanyQueries(companyId: string) {
  return COMPANY_COLLECTIONS.map(name => buildQuery(name, { companyId }));
}

/** For a company's only member. Deletes the invite codes, so that nobody joins during the cascade. */
export async function prepareCompanyDeletion(context: MemberContext): Promise<Cascade> {
  const { transaction } = context;
  const { companyId, userId } = context.member;
  for (const code of await findDocuments(transaction, 'inviteCodes', { companyId })) {
    transaction.delete(getReference('inviteCodes', code.id));
  }
  return {
    parents: [getReference('companies', companyId), getReference('members', userId)],
    dependents: buildCompanyQueries(companyId),
  };
}

export const createCompany = defineCallable(
  'createCompany',
  v.object({ ...createCompanySchema.entries, companyId: idSchema }),
  async ({ companyId, name, displayName }, { uid: userId }) => {
    const email = await requireUserEmail(userId);
    await firestore.runTransaction(async transaction => {
      const member = await findDocument(transaction, 'members', userId);
      const company = await findDocument(transaction, 'companies', companyId);
      const isRetry = member?.companyId === companyId && company?.createdBy === userId;
      if (isRetry) return;
      if (member) {
        throw createError('already-in-company', `User ${userId} already has a company.`);
      }
      if (company) {
        throw createError('invalid-data', `companyId ${companyId} is in use.`);
      }
      setDocument(transaction, 'companies', {
        id: companyId,
        name,
        createdBy: userId,
        createdAt: Date.now(),
      });
      addMember(transaction, { companyId, userId, email, displayName, role: 'owner' });
    });
  },
);

export const deleteCompany = defineCallable(
  'deleteCompany',
  v.object({ companyId: idSchema }),
  async ({ companyId }, caller) => {
    const cascade = await firestore.runTransaction<Cascade>(async transaction => {
      if (!(await findDocument(transaction, 'companies', companyId))) {
        return { parents: [], dependents: buildCompanyQueries(companyId) };
      }
      const member = await requireMember(transaction, caller.uid);
      requirePermission(member, member.companyId === companyId && canManageTeam(member));
      const members = await findDocuments(transaction, 'members', { companyId });
      if (members.length > 1) {
        throw createError('company-has-members', `The company has ${members.length} members.`);
      }
      return prepareCompanyDeletion({ transaction, member });
    });
    await deleteCascade(cascade);
  },
  CASCADE_OPTIONS,
);
