import XmlBuilder from 'fast-xml-builder';

import type { Coordinates } from '../geo/coordinates';
import type { TrackPoint } from '../model/trackPoint';
import type { Trip } from '../model/trip';
import type { WaypointEntry } from '../waypoints/waypointEntry';
import { createTimeFormatter } from './packagedTimes';
import type { TrackFormatter } from './trackFormatter';

const GPX_START = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Wakereel" xmlns="http://www.topografix.com/GPX/1/1"
  xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v2">
`;

/** XML 1.0 cannot hold these, even as entities. */
const ILLEGAL_CHARACTER_PATTERN = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

const builder = new XmlBuilder({ ignoreAttributes: false, attributeNamePrefix: '@', format: true });

const formatElements = (elements: object): string =>
  builder.build(elements).replace(ILLEGAL_CHARACTER_PATTERN, '');

/** GPX takes no exponent, which `String(1e-7)` has. */
const formatLatitude = ({ lat }: Coordinates): string => lat.toFixed(7);

/** GPX longitudes are in [-180, 180). */
function formatLongitude({ lon }: Coordinates): string {
  const text = lon.toFixed(7);
  return text === '180.0000000' ? `-${text}` : text;
}

/** A point holds numbers only, so it needs no escaping. Speed and course use Garmin's extension. */
function formatTrackPoint(point: TrackPoint, time: string): string {
  const speed = `<gpxtpx:speed>${point.speedMps.toFixed(2)}</gpxtpx:speed>`;
  const course =
    point.courseDeg === null ? '' : `<gpxtpx:course>${point.courseDeg.toFixed(1)}</gpxtpx:course>`;
  return (
    `<trkpt lat="${formatLatitude(point)}" lon="${formatLongitude(point)}">` +
    `<time>${time}</time>` +
    `<extensions><gpxtpx:TrackPointExtension>${speed}${course}</gpxtpx:TrackPointExtension></extensions></trkpt>\n`
  );
}

function formatWaypoint(waypoint: WaypointEntry): string {
  const texts = waypoint.notes.flatMap(({ text }) => text ?? []);
  return formatElements({
    wpt: {
      '@lat': formatLatitude(waypoint),
      '@lon': formatLongitude(waypoint),
      time: waypoint.t,
      name: waypoint.title || String(waypoint.number),
      desc: texts.length > 0 ? texts.join('\n\n') : undefined,
    },
  });
}

/** Formats a GPX 1.1 document with one track, and one track segment for each stretch between pauses. */
export function createGpxFormatter(trip: Trip, waypoints: readonly WaypointEntry[]): TrackFormatter {
  const formatTime = createTimeFormatter();
  let segmentIndex: number | null = null;
  return {
    startText:
      GPX_START +
      formatElements({ metadata: { name: trip.name, time: trip.startedAt } }) +
      waypoints.map(formatWaypoint).join('') +
      `<trk>\n${formatElements({ name: trip.name })}<trkseg>\n`,
    formatBatch(points) {
      let text = '';
      for (const point of points) {
        if (segmentIndex !== null && point.segmentIndex !== segmentIndex) text += '</trkseg>\n<trkseg>\n';
        segmentIndex = point.segmentIndex;
        text += formatTrackPoint(point, formatTime(point.timestampMs));
      }
      return text;
    },
    endText: '</trkseg>\n</trk>\n</gpx>\n',
  };
}
