import * as z from 'zod';

import { dateTimeSchema, idSchema, nameSchema, nonNegativeSchema, utcOffsetSchema } from './fields';

export const tripSchema = z.object({
  id: idSchema,
  name: nameSchema,
  startedAt: dateTimeSchema,
  /** Null until the trip is stopped. */
  endedAt: dateTimeSchema.nullable(),
  utcOffsetMinutes: utcOffsetSchema,
  status: z.enum(['recording', 'paused', 'saved']),
  distanceM: nonNegativeSchema,
  /** Excludes pauses. */
  durationS: nonNegativeSchema,
  movingTimeS: nonNegativeSchema,
  maxSpeedMps: nonNegativeSchema,
  avgSpeedMps: nonNegativeSchema,
  maxAccelG: nonNegativeSchema,
  pointCount: z.int().nonnegative(),
  startPlaceName: z.string().max(200).nullable(),
  origin: z.enum(['own', 'received']),
  sharedCode: z.string().nullable(),
  shareExpiresAt: dateTimeSchema.nullable(),
});

export type Trip = z.infer<typeof tripSchema>;
