import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { FieldValue, Timestamp, type DocumentReference, type Transaction } from 'firebase-admin/firestore';
import { createHmac } from 'node:crypto';

import { ShareError } from '../../src/lib/share/shareError';
import type { CallContext, ServerContext } from './serverContext';

const COUNTER_COLLECTION = 'rateLimits';

/** What a call adds to one fixed-window counter. */
interface Charge {
  counterName: string;
  amount: number;
  limit: number;
  windowEndMs: number;
  reason: 'rateLimited' | 'quotaExceeded';
}

function getWindowEndMs(nowMs: number, windowMs: number): number {
  return (Math.floor(nowMs / windowMs) + 1) * windowMs;
}

function getCounterRef({ firestore }: ServerContext, charge: Charge): DocumentReference {
  return firestore.collection(COUNTER_COLLECTION).doc(`${charge.counterName}-${charge.windowEndMs}`);
}

/** Returns the charges of one `event` against the caller's device and address. */
export function getCallerCharges(
  { limits, clientAddress, nowMs }: CallContext,
  deviceId: string,
  event: 'calls' | 'shares' | 'failedLookups',
): Charge[] {
  const createCharge = (subject: string, limit: number): Charge => ({
    counterName: `${event}-${createHmac('sha256', limits.hashKey).update(subject).digest('hex')}`,
    amount: 1,
    limit,
    windowEndMs: getWindowEndMs(nowMs, millisecondsInHour),
    reason: 'rateLimited',
  });
  return [
    createCharge(`device ${deviceId}`, limits[event].perDevice),
    createCharge(`address ${clientAddress}`, limits[event].perAddress),
  ];
}

export function getUploadCharge({ limits, nowMs }: CallContext, sizeBytes: number): Charge {
  return {
    counterName: 'uploadedBytes',
    amount: sizeBytes,
    limit: limits.dailyUploadBytes,
    windowEndMs: getWindowEndMs(nowMs, millisecondsInDay),
    reason: 'quotaExceeded',
  };
}

/** Throws when any of `charges` would exceed its limit. The read locks the counters until `transaction` ends. */
export async function checkCharges(
  context: ServerContext,
  transaction: Transaction,
  charges: Charge[],
): Promise<void> {
  const counters = await transaction.getAll(...charges.map((charge) => getCounterRef(context, charge)));
  const exceededCharge = charges.find(
    ({ amount, limit }, index) => Number(counters[index]?.get('total') ?? 0) + amount > limit,
  );
  if (!exceededCharge) return;
  const { reason, limit, windowEndMs } = exceededCharge;
  const retryAfterS = Math.ceil((windowEndMs - context.nowMs) / 1000);
  throw new ShareError(reason, `limit ${limit} is reached; try again in ${retryAfterS} s`, retryAfterS);
}

export function recordCharges(context: ServerContext, transaction: Transaction, charges: Charge[]): void {
  for (const charge of charges) {
    transaction.set(
      getCounterRef(context, charge),
      { total: FieldValue.increment(charge.amount), windowEndsAt: Timestamp.fromMillis(charge.windowEndMs) },
      { merge: true },
    );
  }
}

/** Checks and records `charges` in a transaction of their own, so they stand whatever the call does next. */
export function applyCharges(context: ServerContext, charges: Charge[]): Promise<void> {
  return context.firestore.runTransaction(async (transaction) => {
    await checkCharges(context, transaction, charges);
    recordCharges(context, transaction, charges);
  });
}

export async function deleteEndedCounters({ firestore, nowMs }: ServerContext): Promise<void> {
  const { docs } = await firestore
    .collection(COUNTER_COLLECTION)
    .where('windowEndsAt', '<=', Timestamp.fromMillis(nowMs))
    .select()
    .get();
  const writer = firestore.bulkWriter();
  await Promise.all([...docs.map(({ ref }) => writer.delete(ref)), writer.close()]);
}
