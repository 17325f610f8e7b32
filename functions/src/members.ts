import type { Transaction } from 'firebase-admin/firestore';
import * as v from 'valibot';

import { ROLES, type Member } from '../../domain/documents';
import { canManageTeam, isLastOwner } from '../../domain/permissions';
import {
  findCompanyDocument,
  requireCompanyDocument,
  requireMember,
  requirePermission,
  runMemberTransaction,
} from './shared/access';
import { defineCallable, idSchema } from './shared/callable';
import { findDocument, findDocuments, getReference, setDocument } from './shared/database';
import { createError } from './shared/errors';
import { firestore } from './shared/firebase';

export function addMember(transaction: Transaction, fields: Omit<Member, 'id' | 'joinedAt'>): void {
  setDocument(transaction, 'members', { ...fields, id: fields.userId, joinedAt: Date.now() });
}

/** Reads the owners in `transaction`, so that two owners cannot both leave the role at once. */
async function requireRemainingOwner(transaction: Transaction, { companyId, userId }: Member) {
  const owners = await findDocuments(transaction, 'members', { companyId, role: 'owner' });
  if (isLastOwner(userId, owners)) {
    throw createError('last-owner', `User ${userId} is the company's last owner.`);
  }
}

/** Scores and participant documents stay, under the member's name. */
export async function deleteMember(transaction: Transaction, member: Member): Promise<void> {
  await requireRemainingOwner(transaction, member);
  transaction.delete(getReference('members', member.id));
}

export const changeRole = defineCallable(
  'changeRole',
  v.object({ userId: idSchema, role: v.picklist(ROLES) }),
  ({ userId, role }, caller) =>
    runMemberTransaction(caller.uid, async context => {
      const { transaction, member } = context;
      // An owner who retries their own demotion no longer has the permission.
      if (userId === member.userId && role === member.role) return;
      requirePermission(member, canManageTeam(member));
      const target = await requireCompanyDocument(context, 'members', userId);
      if (role !== 'owner') {
        await requireRemainingOwner(transaction, target);
      }
      setDocument(transaction, 'members', { ...target, role });
    }),
);

async function findMemberToRemove(transaction: Transaction, callerId: string, userId: string) {
  if (userId === callerId) {
    return findDocument(transaction, 'members', userId);
  }
  const member = await requireMember(transaction, callerId);
  requirePermission(member, canManageTeam(member));
  return findCompanyDocument({ transaction, member }, 'members', userId);
}

export const removeMember = defineCallable(
  'removeMember',
  v.object({ userId: idSchema }),
  ({ userId }, caller) =>
    firestore.runTransaction(async transaction => {
      const target = await findMemberToRemove(transaction, caller.uid, userId);
      if (target) {
        await deleteMember(transaction, target);
      }
    }),
);
