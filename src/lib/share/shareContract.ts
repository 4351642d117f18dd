import { millisecondsInDay } from 'date-fns/constants';
import * as z from 'zod';

import { dateTimeSchema, idSchema, nameSchema, utcOffsetSchema } from '../model/fields';
import { shareCodeSchema } from './shareCode';
import { ShareError } from './shareError';

export const MAX_SHARE_SIZE_BYTES = 500_000_000;
export const SHARE_LIFETIME_DAYS = 7;
/**
 * How long after its creation a share can be completed. It far exceeds the life of the upload URL,
 * because a transfer that has started runs on, and iOS can finish one while the app sleeps.
 */
export const COMPLETION_PERIOD_MS = millisecondsInDay;
export const SHARE_COLLECTION = 'shares';

/** A revoked share has the status `expired`. */
export const shareStatusSchema = z.enum(['uploading', 'ready', 'failed', 'expired']);

/** A short-lived signed request for one operation on one package. */
const packageTargetSchema = z.object({
  url: z.url({ protocol: /^https?$/ }),
  headers: z.record(z.string(), z.string()),
});

/** What a recipient sees before downloading. */
const sharePreviewSchema = z.object({
  name: nameSchema,
  startedAt: dateTimeSchema,
  utcOffsetMinutes: utcOffsetSchema,
  sizeBytes: z.int().positive(),
});

/** 256 bits in base64url. */
export const ownerTokenSchema = z.string().regex(/^[\w-]{43}$/);

const ownerRequestSchema = z.strictObject({
  deviceId: idSchema,
  code: shareCodeSchema,
  ownerToken: ownerTokenSchema,
});

const requestSchemas = {
  createShare: z.strictObject({ deviceId: idSchema, tripId: idSchema, ...sharePreviewSchema.shape }),
  completeShare: ownerRequestSchema,
  reportShareFailure: ownerRequestSchema,
  revokeShare: ownerRequestSchema,
  resolveShare: z.strictObject({ deviceId: idSchema, code: shareCodeSchema }),
};

const responseSchemas = {
  createShare: z.object({
    code: shareCodeSchema,
    ownerToken: ownerTokenSchema,
    uploadTarget: packageTargetSchema,
  }),
  completeShare: z.object({ expiresAt: dateTimeSchema }),
  /** A share that is already ready stays ready. */
  reportShareFailure: z.object({ status: shareStatusSchema }),
  /** `deleteTarget` is set when the function could not delete the package itself. */
  revokeShare: z.object({ deleteTarget: packageTargetSchema.nullable() }),
  resolveShare: z.object({ preview: sharePreviewSchema, downloadTarget: packageTargetSchema }),
};

export type ShareFunctionName = keyof typeof requestSchemas;
export type ShareRequests = { [Name in ShareFunctionName]: z.infer<(typeof requestSchemas)[Name]> };
export type ShareResponses = { [Name in ShareFunctionName]: z.infer<(typeof responseSchemas)[Name]> };
export type ShareStatus = z.infer<typeof shareStatusSchema>;
export type SharePreview = z.infer<typeof sharePreviewSchema>;
export type PackageTarget = z.infer<typeof packageTargetSchema>;

type SchemasOf<Types> = { [Name in keyof Types]: z.ZodType<Types[Name]> };

export const SHARE_REQUEST_SCHEMAS: SchemasOf<ShareRequests> = requestSchemas;
export const SHARE_RESPONSE_SCHEMAS: SchemasOf<ShareResponses> = responseSchemas;

export function parseShareRequest<Name extends ShareFunctionName>(
  name: Name,
  data: unknown,
): ShareRequests[Name] {
  const result = SHARE_REQUEST_SCHEMAS[name].safeParse(data);
  if (!result.success) throw new ShareError('invalidRequest', z.prettifyError(result.error));
  return result.data;
}

export function checkShareSize(sizeBytes: number): void {
  if (sizeBytes > MAX_SHARE_SIZE_BYTES) {
    throw new ShareError('tooLarge', `sizeBytes ${sizeBytes} exceeds ${MAX_SHARE_SIZE_BYTES}`);
  }
}
