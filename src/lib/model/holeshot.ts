import * as z from 'zod';

import {
  createTextSchema,
  dateTimeSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
  nonNegativeSchema,
  utcOffsetSchema,
} from './fields';

export const MAX_HOLESHOT_NOTES_LENGTH = 500;

const MAX_MILESTONE_COUNT = 50;
/** Keeps the samples of a run in one storage record. A 30 s run has about 300. */
const MAX_SAMPLE_COUNT = 5000;

const speedSchema = nonNegativeSchema.max(150);
/** Seconds since the launch. */
const elapsedTimeSchema = nonNegativeSchema.max(600);

const milestoneSchema = z.object({ speedMps: speedSchema, tS: elapsedTimeSchema });

export const holeshotSchema = z.object({
  id: idSchema,
  name: nameSchema,
  startedAt: dateTimeSchema,
  utcOffsetMinutes: utcOffsetSchema,
  targetSpeedMps: speedSchema.positive(),
  endReason: z.enum(['target', 'timeout', 'manual']),
  /** The time to the target, or to the end of a run that missed it. */
  durationS: elapsedTimeSchema.positive(),
  distanceM: nonNegativeSchema,
  maxSpeedMps: speedSchema,
  peakAccelG: nonNegativeSchema,
  notes: createTextSchema(0, MAX_HOLESHOT_NOTES_LENGTH),
  /** Ascending, at round speeds of the unit in use during the run. The target is last if it was reached. */
  milestones: z.array(milestoneSchema).max(MAX_MILESTONE_COUNT),
  /** `fused` combines GPS with the motion sensor. */
  method: z.enum(['fused', 'gps']),
  /** The fixes were too noisy or sparse, or the start or finish too indistinct, for the usual accuracy. */
  isApproximate: z.boolean(),
});

const holeshotSampleSchema = z.object({
  tS: elapsedTimeSchema,
  speedMps: speedSchema,
  accelG: z.number(),
  distanceM: nonNegativeSchema,
  lat: latitudeSchema,
  lon: longitudeSchema,
});

/** All samples of one run. They are stored under its id, so a sample does not repeat it. */
export const holeshotSamplesSchema = z
  .array(holeshotSampleSchema)
  .min(2)
  .max(MAX_SAMPLE_COUNT)
  .refine(
    (samples) => samples.every(({ tS }, index) => tS > (samples[index - 1]?.tS ?? -1)),
    'tS must increase from sample to sample',
  );

export type Holeshot = z.infer<typeof holeshotSchema>;
export type HoleshotSample = z.infer<typeof holeshotSampleSchema>;
export type Milestone = z.infer<typeof milestoneSchema>;

export interface HoleshotWithSamples {
  holeshot: Holeshot;
  samples: HoleshotSample[];
}
