import type { Transaction } from 'firebase-admin/firestore';

import type { Member } from '../../../domain/documents';
import { findDocument, type StoredDocuments } from './database';
import { createError } from './errors';
import { firestore } from './firebase';

type CompanyCollectionName = 'members' | 'invites' | 'beans' | 'packs' | 'sessions';

/** A transaction that has read `member`, so that a concurrent role change or removal conflicts. */
export interface MemberContext {
  transaction: Transaction;
  member: Member;
}

export async function requireMember(transaction: Transaction, userId: string): Promise<Member> {
  const member = await findDocument(transaction, 'members', userId);
  if (!member) {
    throw createError('not-member', `User ${userId} is not a member of any company.`);
  }
  return member;
}

export function runMemberTransaction<Result>(
  userId: string,
  operation: (context: MemberContext) => Promise<Result>,
): Promise<Result> {
  return firestore.runTransaction(async transaction =>
    operation({ transaction, member: await requireMember(transaction, userId) }),
  );
}

export function requirePermission(member: Member, isPermitted: boolean): void {
  if (!isPermitted) {
    throw createError('not-permitted', `The operation is not permitted for this ${member.role}.`);
  }
}

function createNotFoundError(name: CompanyCollectionName, id: string) {
  return createError('not-found', `${name}/${id} does not exist in the caller's company.`);
}

/** Returns undefined for a missing document, and throws for one of another company. */
export async function findCompanyDocument<Name extends CompanyCollectionName>(
  { transaction, member }: MemberContext,
  name: Name,
  id: string,
): Promise<StoredDocuments[Name] | undefined> {
  const document = await findDocument(transaction, name, id);
  if (document && document.companyId !== member.companyId) {
    throw createNotFoundError(name, id);
  }
  return document;
}

export async function requireCompanyDocument<Name extends CompanyCollectionName>(
  context: MemberContext,
  name: Name,
  id: string,
): Promise<StoredDocuments[Name]> {
  const document = await findCompanyDocument(context, name, id);
  if (!document) {
    throw createNotFoundError(name, id);
  }
  return document;
}
