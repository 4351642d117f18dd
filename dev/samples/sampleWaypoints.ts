import type { Coordinates } from '../../src/lib/geo/coordinates';
import type { SAMPLE_PHOTOS, SAMPLE_VIDEOS } from './media/sampleMedia';
import { SAMPLE_TRIP_IDS } from './sampleIds';

export type SampleNote =
  | { kind: 'photo'; name: keyof typeof SAMPLE_PHOTOS }
  | { kind: 'video'; name: keyof typeof SAMPLE_VIDEOS }
  | { kind: 'audio' }
  | { kind: 'text'; text: string };

/** Placed at the track point nearest to its coordinates. */
export interface SampleWaypoint extends Coordinates {
  title: string;
  notes: SampleNote[];
}

export const SAMPLE_WAYPOINTS_BY_TRIP_ID: Record<string, SampleWaypoint[]> = {
  [SAMPLE_TRIP_IDS.harbour]: [
    {
      title: 'Bradleys Head',
      lat: -33.855,
      lon: 151.247,
      notes: [
        { kind: 'photo', name: 'headland' },
        { kind: 'text', text: 'Glassy water past the head. Best run of the day.' },
      ],
    },
    {
      title: 'Flat-out run',
      lat: -33.837,
      lon: 151.2725,
      notes: [{ kind: 'video', name: 'wakeClip' }, { kind: 'photo', name: 'wake' }, { kind: 'audio' }],
    },
    {
      title: 'Swim stop',
      lat: -33.8197,
      lon: 151.271,
      notes: [
        { kind: 'photo', name: 'cove' },
        { kind: 'photo', name: 'sunset' },
      ],
    },
  ],
  [SAMPLE_TRIP_IDS.wakeSet]: [
    {
      title: 'First light',
      lat: -33.987,
      lon: 151.174,
      notes: [
        { kind: 'photo', name: 'dawn' },
        { kind: 'video', name: 'dawnClip' },
      ],
    },
    {
      title: 'Second pass',
      lat: -33.989,
      lon: 151.18,
      notes: [
        { kind: 'video', name: 'wakeClip' },
        { kind: 'text', text: 'Landed the heelside 180 on the third try!' },
      ],
    },
    { title: '', lat: -33.987, lon: 151.1775, notes: [{ kind: 'audio' }, { kind: 'photo', name: 'wake' }] },
  ],
  [SAMPLE_TRIP_IDS.reef]: [
    { title: 'Out through the Heads', lat: -33.832, lon: 151.3, notes: [{ kind: 'photo', name: 'sunset' }] },
    {
      title: 'Bait stacked on the northern edge of the reef, in 28 metres',
      lat: -33.76,
      lon: 151.353,
      notes: [
        {
          kind: 'text',
          text:
            'Birds were working the northern edge an hour before the top of the tide. ' +
            'The sounder showed bait from 12 metres down to the bottom, with bigger marks under it. ' +
            'Live yellowtail outfished the jigs three to one.\n\n' +
            'Two kingfish kept, 78 and 84 cm, and five released. ' +
            'The bite stopped when the north-easter came in.\n\n' +
            'Next time: catch the bait first, start the drift 200 metres further up, and bring heavier leader.',
        },
      ],
    },
    { title: 'Last drift', lat: -33.79, lon: 151.378, notes: [] },
  ],
};

/** Fixed, so that a URL can open a note. `noteIndex` counts through the whole trip, from 0. */
export function getSampleNoteId(tripId: string, noteIndex: number): string {
  return `5b${String(noteIndex).padStart(6, '0')}${tripId.slice(8)}`;
}
