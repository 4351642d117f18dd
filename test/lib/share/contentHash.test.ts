import { computeContentHash } from '../../../src/lib/share/contentHash';
import { buildEntries, type WaypointEntry } from '../../../src/lib/waypoints/waypointEntry';
import { buildNote, buildWaypoint } from '../../support/records';

const waypoints = [buildWaypoint('trip'), buildWaypoint('trip', { order: 1 })];
const notes = [0, 1].map((order) => buildNote(waypoints[0]!.id, { order }));
const [first, second] = buildEntries(waypoints, notes) as [WaypointEntry, WaypointEntry];
const originalHash = computeContentHash('Rose Bay', [first, second]);

test('the same content read again has the same hash', () => {
  expect(computeContentHash('Rose Bay', buildEntries(waypoints, notes))).toBe(originalHash);
});

test.each<[string, string, WaypointEntry[]]>([
  ['renaming the trip', 'Rose Bay 2', [first, second]],
  ['renaming a waypoint', 'Rose Bay', [{ ...first, title: 'Ramp' }, second]],
  ['reordering waypoints', 'Rose Bay', [second, first]],
  ['deleting a waypoint', 'Rose Bay', [first]],
  ['deleting a note', 'Rose Bay', [{ ...first, notes: notes.slice(1) }, second]],
  ['reordering notes', 'Rose Bay', [{ ...first, notes: [...notes].reverse() }, second]],
  [
    'editing a text',
    'Rose Bay',
    [{ ...first, notes: [{ ...notes[0]!, text: 'Choppy' }, notes[1]!] }, second],
  ],
])('%s changes the hash', (_description, name, entries) => {
  expect(computeContentHash(name, entries)).not.toBe(originalHash);
});
