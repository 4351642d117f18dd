import * as z from 'zod';

import { SPEED_UNITS } from '../units/speed';
import { idSchema } from './fields';

export const MIN_TARGET_KMH = 10;
export const MAX_TARGET_KMH = 120;

export const settingsSchema = z.object({
  units: z.enum(SPEED_UNITS),
  theme: z.enum(['contrast-light', 'contrast-dark']),
  defaultTargetKmh: z.int().min(MIN_TARGET_KMH).max(MAX_TARGET_KMH),
  keepAwake: z.boolean(),
  /** With levelOffsetPitch, the direction of gravity in device axes when the boat is level, in degrees. */
  levelOffsetRoll: z.number(),
  levelOffsetPitch: z.number(),
  deviceId: idSchema,
});

export type Settings = z.infer<typeof settingsSchema>;
export type ThemeName = Settings['theme'];

export function createDefaultSettings(deviceId: string): Settings {
  return {
    units: 'kn',
    theme: 'contrast-light',
    defaultTargetKmh: 50,
    keepAwake: true,
    levelOffsetRoll: 0,
    levelOffsetPitch: 0,
    deviceId,
  };
}
