/** Fixed, so that a URL can open a sample. */
export const SAMPLE_TRIP_IDS = {
  /** Own trip with all four kinds of note. */
  harbour: '5a000000-0000-4000-8000-000000000001',
  /** Received trip with notes. */
  wakeSet: '5a000000-0000-4000-8000-000000000002',
  /** Own trip, offshore, with a pause. */
  reef: '5a000000-0000-4000-8000-000000000003',
  /** Own trip without waypoints, on inland water that the map lacks. */
  slalom: '5a000000-0000-4000-8000-000000000004',
} as const;
