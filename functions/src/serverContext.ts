import type { Firestore } from 'firebase-admin/firestore';

import type { PackageBucket } from './packageBucket';

/** The most events in one hour. */
interface HourlyLimit {
  perDevice: number;
  perAddress: number;
}

export interface RateLimitSettings {
  calls: HourlyLimit;
  shares: HourlyLimit;
  failedLookups: HourlyLimit;
  dailyUploadBytes: number;
  /** Keys the hash of addresses and device ids. An unkeyed hash of an IPv4 address can be reversed. */
  hashKey: string;
}

export interface ServerContext {
  firestore: Firestore;
  bucket: PackageBucket;
  nowMs: number;
}

export interface CallContext extends ServerContext {
  limits: RateLimitSettings;
  clientAddress: string;
  generateCode(): string;
}
