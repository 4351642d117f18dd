import { least, sort } from 'd3-array';

import { toIsoDateTime } from '../../src/lib/model/fields';
import { getTripMediaDirectory, type FilePath } from '../../src/lib/model/filePath';
import { EMPTY_NOTE_CONTENT, type MediaNote } from '../../src/lib/model/mediaNote';
import type { TrackPoint } from '../../src/lib/model/trackPoint';
import { computeDistanceAtTimeM } from '../../src/lib/track/trackStatistics';
import type { WaypointPosition } from '../../src/lib/waypoints/waypointEntry';
import { readTrackPoints } from '../../src/storage/trackRepository';
import { getNoteCollection, getWaypointCollection } from '../../src/storage/tripRecords';
import type { Runtime } from '../../src/store/runtime';
import type { MemoryFileStore } from '../standIns/memoryFileStore';
import { readSampleBytes, SAMPLE_PHOTOS, SAMPLE_VIDEOS, SAMPLE_VOICE_MEMO } from './media/sampleMedia';
import {
  getSampleNoteId,
  SAMPLE_WAYPOINTS_BY_TRIP_ID,
  type SampleNote,
  type SampleWaypoint,
} from './sampleWaypoints';

type NoteContent = Partial<Pick<MediaNote, keyof typeof EMPTY_NOTE_CONTENT>>;

async function writeNoteFiles(
  files: MemoryFileStore,
  basePath: FilePath,
  sample: SampleNote,
): Promise<NoteContent> {
  async function writeFile(
    suffix: string,
    asset: number,
  ): Promise<{ filePath: FilePath; sizeBytes: number }> {
    const filePath: FilePath = `${basePath}${suffix}`;
    const bytes = await readSampleBytes(asset);
    await files.writeBytes(filePath, bytes);
    return { filePath, sizeBytes: bytes.length };
  }

  if (sample.kind === 'text') return { text: sample.text };
  if (sample.kind === 'audio') {
    const { asset, durationS, waveform } = SAMPLE_VOICE_MEMO;
    return { ...(await writeFile('.m4a', asset)), durationS, waveform };
  }
  const { asset, thumbnailAsset, durationS, suffix } =
    sample.kind === 'photo'
      ? { ...SAMPLE_PHOTOS[sample.name], durationS: null, suffix: '.jpg' }
      : { ...SAMPLE_VIDEOS[sample.name], suffix: '.mp4' };
  const [file, thumbnail] = await Promise.all([
    writeFile(suffix, asset),
    writeFile('-thumbnail.jpg', thumbnailAsset),
  ]);
  return { ...file, thumbnailPath: thumbnail.filePath, durationS };
}

function findPosition(points: readonly TrackPoint[], sample: SampleWaypoint): WaypointPosition {
  const point = least(points, ({ lat, lon }) => Math.hypot(lat - sample.lat, lon - sample.lon));
  if (!point) throw new Error(`no track point for sample waypoint "${sample.title}"`);
  const { timestampMs, lat, lon, speedMps } = point;
  return {
    t: toIsoDateTime(timestampMs),
    lat,
    lon,
    speedMps,
    distanceM: computeDistanceAtTimeM(points, timestampMs),
  };
}

async function installTripNotes(
  { database, services }: Runtime,
  files: MemoryFileStore,
  tripId: string,
  samples: SampleWaypoint[],
): Promise<void> {
  const { points } = await readTrackPoints(database, tripId);
  const placedSamples = sort(
    samples.map((sample) => ({ ...sample, ...findPosition(points, sample) })),
    ({ t }) => t,
  );
  let noteIndex = 0;
  for (const [order, { notes, ...waypoint }] of placedSamples.entries()) {
    const waypointId = services.system.createId();
    await getWaypointCollection(database, tripId).write(waypointId, {
      ...waypoint,
      id: waypointId,
      tripId,
      order,
    });
    await Promise.all(
      notes.map(async (sample, noteOrder) => {
        const id = getSampleNoteId(tripId, noteIndex++);
        await getNoteCollection(database, tripId).write(id, {
          ...EMPTY_NOTE_CONTENT,
          ...(await writeNoteFiles(files, `${getTripMediaDirectory(tripId)}/${id}`, sample)),
          id,
          waypointId,
          kind: sample.kind,
          order: noteOrder,
          createdAt: waypoint.t,
        });
      }),
    );
  }
}

/** Needs the tracks of the sample trips. */
export async function installSampleNotes(runtime: Runtime, files: MemoryFileStore): Promise<void> {
  await Promise.all(
    Object.entries(SAMPLE_WAYPOINTS_BY_TRIP_ID).map(([tripId, samples]) =>
      installTripNotes(runtime, files, tripId, samples),
    ),
  );
}
