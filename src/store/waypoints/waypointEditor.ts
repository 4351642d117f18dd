import { moveItem, raiseOrders, type MoveDirection } from '../../lib/waypoints/ordering';
import {
  renumberEntries,
  type WaypointEntry,
  type WaypointPosition,
} from '../../lib/waypoints/waypointEntry';
import { getWaypointCollection } from '../../storage/tripRecords';
import type { StoreContext } from '../storeContext';
import {
  filterByWaypoint,
  getWaypoint,
  listNoteDependents,
  omitById,
  replaceWaypoint,
} from './contentQueries';
import type { ContentStore } from './contentStore';
import { insertRecord } from './tripContent';

export interface WaypointRef {
  tripId: string;
  waypointId: string;
}

export interface WaypointEditor {
  /** Inserts the waypoint after the last one that is not later than `position`. */
  insertWaypoint(ref: WaypointRef, position: WaypointPosition): Promise<void>;
  renameWaypoint(ref: WaypointRef, title: string): Promise<void>;
  moveWaypoint(ref: WaypointRef, direction: MoveDirection): Promise<void>;
  /** Also removes its notes, drafts and files. */
  deleteWaypoint(ref: WaypointRef): Promise<void>;
}

export function createWaypointEditor(
  { database, pendingOperations }: StoreContext,
  { editContent }: ContentStore,
): WaypointEditor {
  async function writeWaypoints(tripId: string, entries: readonly WaypointEntry[]): Promise<void> {
    if (entries.length === 0) return;
    await getWaypointCollection(database, tripId).writeMany(entries.map((entry) => [entry.id, entry]));
  }

  return {
    insertWaypoint: ({ tripId, waypointId }, position) =>
      editContent(tripId, async ({ waypoints }) => {
        const index = waypoints.findLastIndex(({ t }) => t <= position.t) + 1;
        const order = (waypoints[index - 1]?.order ?? -1) + 1;
        const entry = { ...position, id: waypointId, tripId, title: '', order, number: index + 1, notes: [] };
        const { items, changedItems } = raiseOrders([
          ...waypoints.slice(0, index),
          entry,
          ...waypoints.slice(index),
        ]);
        await writeWaypoints(tripId, changedItems);
        await insertRecord(getWaypointCollection(database, tripId), entry);
        return { waypoints: renumberEntries(items) };
      }),

    renameWaypoint: ({ tripId, waypointId }, title) =>
      editContent(tripId, async (content) => {
        const waypoint = { ...getWaypoint(content, waypointId), title: title.trim() };
        await writeWaypoints(tripId, [waypoint]);
        return { waypoints: replaceWaypoint(content, waypoint) };
      }),

    moveWaypoint: ({ tripId, waypointId }, direction) =>
      editContent(tripId, async ({ waypoints }) => {
        const { items, changedItems } = raiseOrders(moveItem(waypoints, waypointId, direction));
        await writeWaypoints(tripId, changedItems);
        return { waypoints: renumberEntries(items) };
      }),

    deleteWaypoint: ({ tripId, waypointId }) =>
      editContent(tripId, async (content) => {
        const noteIds = [
          ...getWaypoint(content, waypointId).notes,
          ...filterByWaypoint([...content.drafts, ...content.attachments], waypointId),
        ].map(({ id }) => id);
        await pendingOperations.deleteGroup({
          ownerKey: getWaypointCollection(database, tripId).getKey(waypointId),
          ...listNoteDependents(database, tripId, content, noteIds),
        });
        return {
          waypoints: renumberEntries(omitById(content.waypoints, waypointId)),
          drafts: content.drafts.filter((draft) => draft.waypointId !== waypointId),
          attachments: content.attachments.filter((attachment) => attachment.waypointId !== waypointId),
        };
      }),
  };
}
