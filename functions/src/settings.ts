import { defineInt, defineSecret, defineString } from 'firebase-functions/params';
import * as z from 'zod';

import type { BucketSettings } from './packageBucket';
import type { RateLimitSettings } from './serverContext';

const bucketUrl = defineString('PACKAGE_STORE_BUCKET_URL', {
  description: 'URL of the S3-compatible bucket that holds the packages',
});
const region = defineString('PACKAGE_STORE_REGION', { description: 'Signing region of the bucket' });
const accessKeyId = defineSecret('PACKAGE_STORE_ACCESS_KEY_ID');
const secretAccessKey = defineSecret('PACKAGE_STORE_SECRET_ACCESS_KEY');
const hashKey = defineSecret('RATE_LIMIT_HASH_KEY');

const callsPerDevice = defineInt('HOURLY_CALLS_PER_DEVICE', { default: 120 });
const callsPerAddress = defineInt('HOURLY_CALLS_PER_ADDRESS', { default: 600 });
const sharesPerDevice = defineInt('HOURLY_SHARES_PER_DEVICE', { default: 15 });
const sharesPerAddress = defineInt('HOURLY_SHARES_PER_ADDRESS', { default: 40 });
const failedLookupsPerDevice = defineInt('HOURLY_FAILED_LOOKUPS_PER_DEVICE', { default: 8 });
const failedLookupsPerAddress = defineInt('HOURLY_FAILED_LOOKUPS_PER_ADDRESS', { default: 24 });
const dailyUploadMegabytes = defineInt('DAILY_UPLOAD_MEGABYTES', { default: 100_000 });

export const trustedProxyCount = defineInt('TRUSTED_PROXY_COUNT', { default: 0 });

export const SECRETS = [accessKeyId, secretAccessKey, hashKey];

const requiredTextSchema = z.string().min(1);
const bucketSettingsSchema = z.object({
  bucketUrl: z.url({ protocol: /^https?$/ }),
  region: requiredTextSchema,
  accessKeyId: requiredTextSchema,
  secretAccessKey: requiredTextSchema,
});

export function readBucketSettings(): BucketSettings {
  return bucketSettingsSchema.parse({
    bucketUrl: bucketUrl.value(),
    region: region.value(),
    accessKeyId: accessKeyId.value(),
    secretAccessKey: secretAccessKey.value(),
  });
}

export function readRateLimitSettings(): RateLimitSettings {
  return {
    calls: { perDevice: callsPerDevice.value(), perAddress: callsPerAddress.value() },
    shares: { perDevice: sharesPerDevice.value(), perAddress: sharesPerAddress.value() },
    failedLookups: { perDevice: failedLookupsPerDevice.value(), perAddress: failedLookupsPerAddress.value() },
    dailyUploadBytes: dailyUploadMegabytes.value() * 1e6,
    hashKey: hashKey.value(),
  };
}
