import type { StoreApi } from 'zustand/vanilla';

import { toIsoDateTime } from '../../lib/model/fields';
import { interpolatePoint } from '../../lib/overview/routePoint';
import { computeDistanceAtTimeM } from '../../lib/track/trackStatistics';
import type { WaypointEntry, WaypointPosition } from '../../lib/waypoints/waypointEntry';
import { readTrackPoints } from '../../storage/trackRepository';
import { getNoteCollection } from '../../storage/tripRecords';
import type { PlaybackModule } from '../playback/createPlaybackModule';
import type { RecordingModule, TripPosition } from '../recording/recordingTypes';
import type { StoreContext } from '../storeContext';
import type { TripStore } from '../tripStore';
import { createAccessStore, type AccessStore } from './accessStore';
import { createAttachmentQueue, type AttachmentActions, type AttachmentOutcome } from './attachmentQueue';
import { createContentStore, type ContentState } from './contentStore';
import { createNoteEditor, type NoteEditor } from './noteEditor';
import { createPickerCapture, type PickerCapture } from './pickerCapture';
import { createSheetStore, type SheetStore } from './sheetStore';
import { createVoiceCapture, type VoiceCapture } from './voiceCapture';
import { createWaypointEditor, type WaypointEditor, type WaypointRef } from './waypointEditor';
import { WaypointError } from './waypointError';

interface WaypointDependencies extends StoreContext {
  trips: TripStore;
  recording: RecordingModule;
  playback: PlaybackModule;
}

/** Every operation that changes a trip rejects with code `readOnly` for a received trip. */
export interface WaypointModule
  extends
    WaypointEditor,
    NoteEditor,
    AccessStore,
    AttachmentActions,
    PickerCapture,
    VoiceCapture,
    SheetStore {
  state: StoreApi<ContentState>;
  hydrate(): Promise<void>;
  /** Reads the trip's records on the first call. Resolves after the edits that were requested before it. */
  loadWaypoints(tripId: string): Promise<readonly WaypointEntry[]>;
  /** Counts keys and reads no record. */
  countNotes(tripId: string): number;
  /** Adds a waypoint where the boat is at the moment of the call. */
  addWaypoint(tripId: string): Promise<WaypointRef>;
  /** Adds a waypoint where the boat was at `timestampMs`, or at the point of the track closest in time. */
  addWaypointAtTime(tripId: string, timestampMs: number): Promise<WaypointRef>;
  /** Like `addWaypoint`, then opens the camera. If the user cancels, the waypoint goes too. */
  addPhotoWaypoint(tripId: string): Promise<AttachmentOutcome[]>;
}

function toWaypointPosition({ timestampMs, lat, lon, speedMps, distanceM }: TripPosition): WaypointPosition {
  return { t: toIsoDateTime(timestampMs), lat, lon, speedMps, distanceM };
}

export function createWaypointModule(dependencies: WaypointDependencies): WaypointModule {
  const { services, database, recording } = dependencies;
  const contentStore = createContentStore(dependencies);
  const access = createAccessStore(services.captureAccess);
  const waypointEditor = createWaypointEditor(dependencies, contentStore);
  const attachmentQueue = createAttachmentQueue(dependencies, contentStore);
  const captureDependencies = { ...dependencies, contentStore, access, waypointEditor, attachmentQueue };
  const pickerCapture = createPickerCapture(captureDependencies);

  const createRef = (tripId: string): WaypointRef => ({ tripId, waypointId: services.system.createId() });

  function getCurrentPosition(tripId: string): WaypointPosition {
    contentStore.checkOwnership(tripId);
    const position = recording.state.getState().tripId === tripId ? recording.getCurrentPosition() : null;
    if (!position) throw new WaypointError('noFix', `trip ${tripId} has no current fix`);
    return toWaypointPosition(position);
  }

  async function readPositionAtTime(tripId: string, timestampMs: number): Promise<WaypointPosition> {
    contentStore.checkOwnership(tripId);
    const { points } = await readTrackPoints(database, tripId);
    const point = interpolatePoint(points, timestampMs);
    if (!point) throw new WaypointError('noFix', `trip ${tripId} has no track point`);
    return toWaypointPosition({ ...point, distanceM: computeDistanceAtTimeM(points, point.timestampMs) });
  }

  async function addWaypointAt(tripId: string, position: WaypointPosition): Promise<WaypointRef> {
    const ref = createRef(tripId);
    await waypointEditor.insertWaypoint(ref, position);
    return ref;
  }

  return {
    ...access,
    ...waypointEditor,
    ...attachmentQueue,
    ...pickerCapture,
    ...createNoteEditor(dependencies, contentStore),
    ...createVoiceCapture(captureDependencies),
    ...createSheetStore(dependencies.playback),
    state: contentStore.state,
    hydrate: async () => contentStore.clearContent(),
    loadWaypoints: async (tripId) => (await contentStore.loadContent(tripId)).waypoints,
    countNotes: (tripId) => getNoteCollection(database, tripId).listIds().length,
    addWaypoint: async (tripId) => addWaypointAt(tripId, getCurrentPosition(tripId)),
    addWaypointAtTime: async (tripId, timestampMs) =>
      addWaypointAt(tripId, await readPositionAtTime(tripId, timestampMs)),
    addPhotoWaypoint: async (tripId) =>
      pickerCapture.pickMedia(createRef(tripId), 'photo', getCurrentPosition(tripId)),
  };
}
