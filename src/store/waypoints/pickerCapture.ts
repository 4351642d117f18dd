import { sort } from 'd3-array';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { logError } from '../../lib/async/logError';
import type { WaypointPosition } from '../../lib/waypoints/waypointEntry';
import type { PickedKind, PickedMedia } from '../../services/mediaPicker';
import type { PlaybackModule } from '../playback/createPlaybackModule';
import type { StoreContext } from '../storeContext';
import type { TripStore } from '../tripStore';
import type { AccessStore } from './accessStore';
import type { AttachmentOutcome, AttachmentQueue } from './attachmentQueue';
import { getCaptureRequestCollection, type CaptureRequest } from './captureRequests';
import { filterByWaypoint } from './contentQueries';
import type { ContentStore } from './contentStore';
import { checkFreeSpace } from './freeSpace';
import { getAttachmentCollection, insertRecord } from './tripContent';
import type { WaypointEditor, WaypointRef } from './waypointEditor';
import { WaypointError } from './waypointError';

/** The camera for one kind of media, or the library for any. */
export type PickerChoice = PickedKind | 'library';

interface PickerState {
  /** Set from the tap until the picker has delivered, which iOS delays to transcode a video. */
  openChoice: PickerChoice | null;
}

interface PickerDependencies extends StoreContext {
  trips: TripStore;
  playback: PlaybackModule;
  contentStore: ContentStore;
  access: AccessStore;
  waypointEditor: WaypointEditor;
  attachmentQueue: AttachmentQueue;
}

export interface PickerCapture {
  pickerState: StoreApi<PickerState>;
  /**
   * Resolves once each picked file is a note or a failed attachment; with no outcome if the user cancels.
   * With `newWaypointPosition`, it creates the waypoint first and deletes it if nothing is picked.
   */
  pickMedia(
    ref: WaypointRef,
    choice: PickerChoice,
    newWaypointPosition?: WaypointPosition,
  ): Promise<AttachmentOutcome[]>;
  /** Completes or reports the captures that a kill interrupted. Call it when the interface mounts. */
  recoverCaptures(): Promise<AttachmentOutcome[]>;
}

export function createPickerCapture(dependencies: PickerDependencies): PickerCapture {
  const { services, database, trips, playback, contentStore, access, waypointEditor, attachmentQueue } =
    dependencies;
  const { mediaPicker, system, files } = services;
  const requests = getCaptureRequestCollection(database);
  const pickerState = createStore<PickerState>(() => ({ openChoice: null }));

  /** Includes attachments and drafts. Null when the waypoint does not exist. */
  async function listNoteIds({ tripId, waypointId }: WaypointRef): Promise<string[] | null> {
    const { waypoints, attachments, drafts } = await contentStore.loadContent(tripId);
    const waypoint = waypoints.find(({ id }) => id === waypointId);
    if (!waypoint) return null;
    return [...waypoint.notes, ...filterByWaypoint([...attachments, ...drafts], waypointId)].map(
      ({ id }) => id,
    );
  }

  /** Never rejects: a request that cannot be closed stays for the next launch. */
  async function closeRequest(request: CaptureRequest): Promise<void> {
    try {
      const isWaypointUnused = request.isWaypointProvisional && (await listNoteIds(request))?.length === 0;
      if (isWaypointUnused) await waypointEditor.deleteWaypoint(request);
      await requests.remove(request.id);
    } catch (error) {
      logError(error);
    }
  }

  /** Returns the ids of the new attachments. */
  async function addPickedMedia(request: CaptureRequest, pickedMedia: PickedMedia[]): Promise<string[]> {
    if (pickedMedia.length === 0) return [];
    const capturedFiles = pickedMedia.map((media, index) => ({
      ...media,
      id: index === 0 ? request.id : system.createId(),
      source: request.source,
      waveform: null,
    }));
    await attachmentQueue.addAttachments(request, capturedFiles);
    return capturedFiles.map(({ id }) => id);
  }

  async function runPicker(
    ref: WaypointRef,
    choice: PickerChoice,
    newWaypointPosition?: WaypointPosition,
  ): Promise<string[]> {
    const source = choice === 'library' ? 'library' : 'camera';
    contentStore.checkOwnership(ref.tripId);
    checkFreeSpace(files);
    if (source === 'camera') await access.requireAccess('camera');
    playback.pauseAll();

    const isWaypointProvisional = newWaypointPosition !== undefined;
    const request: CaptureRequest = {
      ...ref,
      id: system.createId(),
      source,
      isWaypointProvisional,
      openedAtMs: services.clock.getTimeMs(),
    };
    await insertRecord(requests, request);
    try {
      if (newWaypointPosition) await waypointEditor.insertWaypoint(ref, newWaypointPosition);
      const picking = choice === 'library' ? mediaPicker.openLibrary() : mediaPicker.openCamera(choice);
      const pickedMedia = await picking.catch((cause: unknown) => {
        throw new WaypointError(`${source}Failed`, `the ${source} picker rejected`, { cause });
      });
      return await addPickedMedia(request, pickedMedia);
    } finally {
      await closeRequest(request);
    }
  }

  async function takePendingMedia({ source }: CaptureRequest): Promise<PickedMedia[]> {
    // An m4a file is unplayable until the recorder has stopped.
    if (source === 'microphone') return [];
    return mediaPicker.takePendingResult().catch((error: unknown) => {
      logError(error);
      return [];
    });
  }

  async function recoverRequest(request: CaptureRequest): Promise<AttachmentOutcome[]> {
    const noteIds = await listNoteIds(request);
    const isResultOutstanding = noteIds !== null && !noteIds.includes(request.id);
    const pickedMedia = isResultOutstanding ? await takePendingMedia(request) : [];
    await addPickedMedia(request, pickedMedia);
    await closeRequest(request);
    const { tripId, waypointId } = request;
    return isResultOutstanding && pickedMedia.length === 0 ? [{ tripId, waypointId, failure: 'lost' }] : [];
  }

  return {
    pickerState,

    async pickMedia(ref, choice, newWaypointPosition) {
      if (pickerState.getState().openChoice !== null) return [];
      pickerState.setState({ openChoice: choice });
      const attachmentIds = await runPicker(ref, choice, newWaypointPosition).finally(() =>
        pickerState.setState({ openChoice: null }),
      );
      return attachmentQueue.saveAttachments(ref.tripId, attachmentIds);
    },

    async recoverCaptures() {
      // If Android destroyed only the activity, this runtime lives on and the picker's promise never settles.
      pickerState.setState({ openChoice: null });
      const outcomes: AttachmentOutcome[] = [];
      const { values: openRequests } = await requests.readMany();
      // The pending result belongs to the latest picker.
      for (const request of sort(openRequests, ({ openedAtMs }) => -openedAtMs))
        outcomes.push(...(await recoverRequest(request)));

      for (const { id: tripId } of trips.state.getState().trips) {
        if (getAttachmentCollection(database, tripId).listIds().length === 0) continue;
        const { attachments } = await contentStore.loadContent(tripId);
        const attachmentIds = attachments.map(({ id }) => id);
        outcomes.push(...(await attachmentQueue.saveAttachments(tripId, attachmentIds)));
      }
      return outcomes;
    },
  };
}
