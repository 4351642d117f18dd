import * as z from 'zod';

export const SCENARIO_CHOICES = {
  /** `holeshot` launches at once from the current speed, so choose `anchored` first. */
  boat: ['route', 'steady', 'anchored', 'holeshot', 'log'],
  gps: ['good', 'fair', 'poor', 'lost'],
  mount: ['flat', 'tilted', 'upright', 'landscape', 'noSensor'],
  location: ['granted', 'undetermined', 'denied', 'approximate', 'servicesOff'],
  camera: ['granted', 'undetermined', 'denied'],
  microphone: ['granted', 'undetermined', 'denied'],
  network: ['online', 'offline'],
  packageStore: ['normal', 'slow', 'unreachable', 'refusing'],
  storage: ['normal', 'failing', 'full'],
  visibility: ['active', 'background'],
  /** Applies at the next launch, as does `mailAccount`. The dev server reserves the URL parameter `platform`. */
  os: ['ios', 'android'],
  mailAccount: ['present', 'absent'],
} as const;

export const SCENARIO_RANGES = {
  speedKmh: { min: 0, max: 130, step: 1, initial: 36 },
  courseDeg: { min: 0, max: 360, step: 1, initial: 337 },
  /** Time from rest to 50 km/h. */
  holeshotS: { min: 3, max: 12, step: 0.1, initial: 6 },
  waves: { min: 0, max: 1, step: 0.05, initial: 0.4 },
  timeScale: { min: 1, max: 120, step: 1, initial: 1 },
  /** The system text size. Applies at the next launch. */
  fontScale: { min: 1, max: 2, step: 0.25, initial: 1 },
} as const;

function createChoiceSchema<const Choices extends readonly [string, ...string[]]>(choices: Choices) {
  return z.enum(choices).prefault(choices[0] as never);
}

function createRangeSchema({ min, max, initial }: { min: number; max: number; initial: number }) {
  return z.coerce.number().min(min).max(max).default(initial);
}

/** Also parses URL parameters. Each choice defaults to its first value. */
export const scenarioSchema = z.object({
  boat: createChoiceSchema(SCENARIO_CHOICES.boat),
  gps: createChoiceSchema(SCENARIO_CHOICES.gps),
  mount: createChoiceSchema(SCENARIO_CHOICES.mount),
  location: createChoiceSchema(SCENARIO_CHOICES.location),
  camera: createChoiceSchema(SCENARIO_CHOICES.camera),
  microphone: createChoiceSchema(SCENARIO_CHOICES.microphone),
  network: createChoiceSchema(SCENARIO_CHOICES.network),
  packageStore: createChoiceSchema(SCENARIO_CHOICES.packageStore),
  storage: createChoiceSchema(SCENARIO_CHOICES.storage),
  visibility: createChoiceSchema(SCENARIO_CHOICES.visibility),
  os: createChoiceSchema(SCENARIO_CHOICES.os),
  mailAccount: createChoiceSchema(SCENARIO_CHOICES.mailAccount),
  speedKmh: createRangeSchema(SCENARIO_RANGES.speedKmh),
  courseDeg: createRangeSchema(SCENARIO_RANGES.courseDeg),
  holeshotS: createRangeSchema(SCENARIO_RANGES.holeshotS),
  waves: createRangeSchema(SCENARIO_RANGES.waves),
  fontScale: createRangeSchema(SCENARIO_RANGES.fontScale),
  timeScale: createRangeSchema(SCENARIO_RANGES.timeScale),
});

export type Scenario = z.infer<typeof scenarioSchema>;
