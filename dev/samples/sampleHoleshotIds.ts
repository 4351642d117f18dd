/** Fixed, so that a URL can open a sample. */
export const SAMPLE_HOLESHOT_IDS = {
  fourBlade: '5b000000-0000-4000-8000-000000000001',
  threeBlade: '5b000000-0000-4000-8000-000000000002',
  fullCrew: '5b000000-0000-4000-8000-000000000003',
  /** Within a tenth of `fourBlade`. */
  fourBladeRepeat: '5b000000-0000-4000-8000-000000000004',
  /** To 30 mph, by GPS alone, with a missing fix. */
  approximate: '5b000000-0000-4000-8000-000000000005',
  /** Timed out below the target. */
  missed: '5b000000-0000-4000-8000-000000000006',
} as const;
