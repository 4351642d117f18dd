import * as z from 'zod';

/** The `details` of an error that a function returns. */
export const shareErrorDetailsSchema = z.object({
  reason: z.enum([
    'offline',
    /** A call got no answer in time, or a transfer stalled. */
    'timeout',
    /** The connection failed, or the server or the package store had a fault. */
    'unreachable',
    'refused',
    'invalidRequest',
    /** The code is unknown, expired, revoked or not ready. */
    'notFound',
    /** The owner token is wrong or the code is unknown. One reason, so that it reveals no code. */
    'notOwner',
    /** The package store does not hold the package. */
    'notUploaded',
    'tooLarge',
    'rateLimited',
    'quotaExceeded',
  ]),
  /** Set for `rateLimited` and `quotaExceeded`. */
  retryAfterS: z.int().positive().optional(),
});

type ShareErrorDetails = z.infer<typeof shareErrorDetailsSchema>;

export type ShareErrorReason = ShareErrorDetails['reason'];

/** The one error type of the functions, their client and the package store. */
export class ShareError extends Error {
  readonly reason: ShareErrorReason;
  readonly retryAfterS?: number;

  constructor(reason: ShareErrorReason, message: string, retryAfterS?: number) {
    super(message);
    this.name = 'ShareError';
    this.reason = reason;
    this.retryAfterS = retryAfterS;
  }
}

export function hasShareErrorReason(error: unknown, ...reasons: ShareErrorReason[]): boolean {
  return error instanceof ShareError && reasons.includes(error.reason);
}

/** Classifies an HTTP `status` outside 2xx from the package store. */
export function createStoreStatusError(status: number): ShareError {
  return new ShareError(status >= 500 ? 'unreachable' : 'refused', `package store returned HTTP ${status}`);
}
