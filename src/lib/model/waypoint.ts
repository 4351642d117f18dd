import * as z from 'zod';

import {
  createTextSchema,
  dateTimeSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  nonNegativeSchema,
} from './fields';

export const MAX_WAYPOINT_TITLE_LENGTH = 60;

export const waypointSchema = z.object({
  id: idSchema,
  tripId: idSchema,
  t: dateTimeSchema,
  lat: latitudeSchema,
  lon: longitudeSchema,
  speedMps: nonNegativeSchema,
  /** Distance travelled since the start of the trip. */
  distanceM: nonNegativeSchema,
  title: createTextSchema(0, MAX_WAYPOINT_TITLE_LENGTH),
  order: z.int(),
});

export type Waypoint = z.infer<typeof waypointSchema>;
