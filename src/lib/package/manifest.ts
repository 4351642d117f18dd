import * as z from 'zod';

import { holeshotSamplesSchema, holeshotSchema } from '../model/holeshot';
import { mediaNoteSchema } from '../model/mediaNote';
import type { TrackPoint } from '../model/trackPoint';
import { tripSchema } from '../model/trip';
import { waypointSchema } from '../model/waypoint';
import { packagedTimeSchema } from './packagedTimes';

export const MANIFEST_VERSION = 1;
export const MANIFEST_FILE_NAME = 'manifest.json';

/** One file directly inside the package's media directory. */
const mediaPathSchema = z.string().regex(/^media\/(?!\.\.?$)[^/\\]{1,255}$/);

/** Parsing strips the omitted fields, which keeps a share code out of a package. */
export const packagedTripSchema = tripSchema
  .omit({ sharedCode: true, shareExpiresAt: true, pointCount: true })
  .extend({ status: z.literal('saved'), startedAt: packagedTimeSchema, endedAt: packagedTimeSchema });

const packagedNoteSchema = mediaNoteSchema
  .extend({
    filePath: mediaPathSchema.nullable(),
    thumbnailPath: mediaPathSchema.nullable(),
    createdAt: packagedTimeSchema,
  })
  .refine(
    ({ kind, text, filePath, thumbnailPath }) =>
      kind === 'text' ? text !== null && filePath === null && thumbnailPath === null : filePath !== null,
    'a text note must have text and no file, and any other note must have a filePath',
  );

export type PackagedNote = z.infer<typeof packagedNoteSchema>;

export function listMediaPaths(notes: readonly PackagedNote[]): string[] {
  return notes
    .flatMap(({ filePath, thumbnailPath }) => [filePath, thumbnailPath])
    .filter((path) => path !== null);
}

/** File systems of computers ignore case and may decompose accents, so names are compared in this form. */
export function normalizeFileName(name: string): string {
  return name.normalize('NFC').toLowerCase();
}

const areUnique = (values: readonly string[]): boolean => new Set(values).size === values.length;

const tripHeaderSchema = z
  .object({
    version: z.literal(MANIFEST_VERSION),
    type: z.literal('trip'),
    entity: packagedTripSchema,
    waypoints: z.array(waypointSchema.extend({ t: packagedTimeSchema })),
    notes: z.array(packagedNoteSchema),
    /** Empty, because the points are read and written in batches. */
    points: z.tuple([]),
  })
  .refine(
    ({ waypoints, notes }) => areUnique([...waypoints, ...notes].map(({ id }) => id)),
    'ids must be unique',
  )
  .refine(
    ({ notes }) => areUnique(listMediaPaths(notes).map(normalizeFileName)),
    'media paths must be unique',
  )
  .refine(({ waypoints, notes }) => {
    const waypointIds = new Set(waypoints.map(({ id }) => id));
    return notes.every(({ waypointId }) => waypointIds.has(waypointId));
  }, 'each waypointId must name a waypoint');

const holeshotManifestSchema = z.object({
  version: z.literal(MANIFEST_VERSION),
  type: z.literal('holeshot'),
  entity: holeshotSchema.extend({ startedAt: packagedTimeSchema }),
  samples: holeshotSamplesSchema,
});

/** All of a manifest apart from the track points. */
export const manifestHeaderSchema = z.discriminatedUnion('type', [tripHeaderSchema, holeshotManifestSchema]);

export type TripHeader = Omit<z.infer<typeof tripHeaderSchema>, 'points'>;
export type TripManifest = TripHeader & { points: TrackPoint[] };
export type HoleshotManifest = z.infer<typeof holeshotManifestSchema>;
export type Manifest = TripManifest | HoleshotManifest;
