import * as z from 'zod';

import { idSchema } from '../../lib/model/fields';
import { attachmentSchema } from '../../lib/waypoints/attachment';
import { createCollection, type Collection } from '../../storage/collection';
import type { Database } from '../../storage/database';

/** Stored while a picker is open or a memo is being recorded, so that the next launch detects a kill. */
const captureRequestSchema = z.object({
  /** Also the id of the first attachment, whose existence shows that the result has been taken. */
  id: idSchema,
  tripId: idSchema,
  waypointId: idSchema,
  source: attachmentSchema.shape.source,
  /** The waypoint exists for this photo only, and is deleted if there is none. */
  isWaypointProvisional: z.boolean(),
  openedAtMs: z.number(),
});

export type CaptureRequest = z.infer<typeof captureRequestSchema>;

export function getCaptureRequestCollection(database: Database): Collection<CaptureRequest> {
  return createCollection(database, 'captureRequests', captureRequestSchema);
}
