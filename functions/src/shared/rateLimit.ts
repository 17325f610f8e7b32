import type { Transaction } from 'firebase-admin/firestore';

import type { ServerErrorCode } from '../../../domain/errors';
import { findDocument, setDocument } from './database';
import { createError } from './errors';

export interface RateLimit {
  name: string;
  /** The field that stores `subjectId`. Deleting that company or user deletes the record. */
  subjectField: 'companyId' | 'userId';
  maxEventCount: number;
  windowMs: number;
  errorCode: ServerErrorCode;
}

/**
 * Throws when `subjectId` has reached `limit` in the sliding window. Otherwise returns a function
 * that records one event, to be called after the transaction's last read.
 */
export async function checkRateLimit(
  transaction: Transaction,
  limit: RateLimit,
  subjectId: string,
): Promise<() => void> {
  const id = `${limit.name}_${subjectId}`;
  const record = await findDocument(transaction, 'rateLimits', id);
  const now = Date.now();
  const eventTimes = record?.eventTimes.filter(time => time > now - limit.windowMs) ?? [];
  if (eventTimes.length >= limit.maxEventCount) {
    throw createError(limit.errorCode, `${id} has reached ${limit.maxEventCount} events.`);
  }
  return () =>
    setDocument(transaction, 'rateLimits', {
      id,
      [limit.subjectField]: subjectId,
      eventTimes: [...eventTimes, now],
    });
}
