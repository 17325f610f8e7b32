import type { CollectionReference, Query, Transaction } from 'firebase-admin/firestore';

import type { DocumentsByCollection, Invite, Timestamp } from '../../../domain/documents';
import { firestore } from './firebase';

/** An invite with the two fields that let a retried call return its earlier result. */
export interface StoredInvite extends Invite {
  isEmailSent: boolean;
  /** Empty until the invite is accepted, which makes its code unusable. */
  acceptedCode: string;
}

/** The recent events of one rate limit for one company or user. No client can read it. */
interface RateLimitRecord {
  id: string;
  companyId?: string;
  userId?: string;
  eventTimes: Timestamp[];
}

export interface StoredDocuments extends DocumentsByCollection {
  invites: StoredInvite;
  rateLimits: RateLimitRecord;
}

type StoredCollectionName = keyof StoredDocuments;

export function getCollection<Name extends StoredCollectionName>(name: Name) {
  return firestore.collection(name) as CollectionReference<StoredDocuments[Name]>;
}

export function getReference<Name extends StoredCollectionName>(name: Name, id: string) {
  return getCollection(name).doc(id);
}

/** Has equality filters only, so it needs no composite index. */
export function buildQuery<Name extends StoredCollectionName>(
  name: Name,
  fields: Partial<StoredDocuments[Name]>,
): Query<StoredDocuments[Name]> {
  return Object.entries(fields).reduce<Query<StoredDocuments[Name]>>(
    (query, [field, value]) => query.where(field, '==', value),
    getCollection(name),
  );
}

export async function findDocument<Name extends StoredCollectionName>(
  transaction: Transaction,
  name: Name,
  id: string,
): Promise<StoredDocuments[Name] | undefined> {
  return (await transaction.get(getReference(name, id))).data();
}

export async function findDocuments<Name extends StoredCollectionName>(
  transaction: Transaction,
  name: Name,
  fields: Partial<StoredDocuments[Name]>,
): Promise<StoredDocuments[Name][]> {
  const snapshot = await transaction.get(buildQuery(name, fields));
  return snapshot.docs.map(document => document.data());
}

export async function hasDocument<Name extends StoredCollectionName>(
  transaction: Transaction,
  name: Name,
  fields: Partial<StoredDocuments[Name]>,
): Promise<boolean> {
  return !(await transaction.get(buildQuery(name, fields).limit(1))).empty;
}

export function setDocument<Name extends StoredCollectionName>(
  transaction: Transaction,
  name: Name,
  document: StoredDocuments[Name],
): void {
  transaction.set(getReference(name, document.id), document);
}
