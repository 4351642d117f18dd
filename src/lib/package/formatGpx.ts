import XmlBuilder from 'fast-xml-builder';

import type { Coordinates } from '../geo/coordinates';
import { toIsoDateTime } from '../model/fields';
import type { MediaNote } from '../model/mediaNote';
import type { TrackPoint } from '../model/trackPoint';
import type { Trip } from '../model/trip';
import type { Waypoint } from '../model/waypoint';

const GPX_START = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Wakereel" xmlns="http://www.topografix.com/GPX/1/1"
  xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v2">
`;

/** XML 1.0 cannot hold these, even as entities. */
const ILLEGAL_CHARACTER_PATTERN = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

const builder = new XmlBuilder({ ignoreAttributes: false, attributeNamePrefix: '@', format: true });

const formatElements = (elements: object): string => builder.build(elements).replace(ILLEGAL_CHARACTER_PATTERN, '');

/** GPX takes no exponent, which `String(1e-7)` has. */
const formatLatitude = ({ lat }: Coordinates): string => lat.toFixed(7);

/** GPX longitudes are in [-180, 180). */
function formatLongitude({ lon }: Coordinates): string {
  const text = lon.toFixed(7);
  return text === '180.0000000' ? `-${text}` : text;
}

/** A point holds numbers only, so it needs no escaping. Speed and course use Garmin's extension. */
function formatTrackPoint(point: TrackPoint): string {
  const speed = `<gpxtpx:speed>${point.speedMps.toFixed(2)}</gpxtpx:speed>`;
  const course = point.courseDeg === null ? '' : `<gpxtpx:course>${point.courseDeg.toFixed(1)}</gpxtpx:course>`;
  return (
    `<trkpt lat="${formatLatitude(point)}" lon="${formatLongitude(point)}">` +
    `<time>${toIsoDateTime(point.timestampMs)}</time>` +
    `<extensions><gpxtpx:TrackPointExtension>${speed}${course}</gpxtpx:TrackPointExtension></extensions></trkpt>\n`
  );
}

function formatWaypoint(waypoint: Waypoint, waypointNumber: number, notes: readonly MediaNote[]): string {
  const texts = notes.flatMap(({ waypointId, text }) => (waypointId === waypoint.id && text !== null ? [text] : []));
  return formatElements({
    wpt: {
      '@lat': formatLatitude(waypoint),
      '@lon': formatLongitude(waypoint),
      time: waypoint.t,
      name: waypoint.title || String(waypointNumber),
      desc: texts.length > 0 ? texts.join('\n\n') : undefined,
    },
  });
}

/** Yields a GPX 1.1 document in pieces, one for each batch of points. `waypoints` and `notes` are in order. */
export async function* formatGpx(
  { trip, waypoints, notes }: { trip: Trip; waypoints: readonly Waypoint[]; notes: readonly MediaNote[] },
  pointBatches: AsyncIterable<readonly TrackPoint[]>,
): AsyncGenerator<string> {
  yield GPX_START +
    formatElements({ metadata: { name: trip.name, time: trip.startedAt } }) +
    waypoints.map((waypoint, index) => formatWaypoint(waypoint, index + 1, notes)).join('') +
    `<trk>\n${formatElements({ name: trip.name })}<trkseg>\n`;

  let segmentIndex: number | undefined;
  for await (const points of pointBatches) {
    let text = '';
    for (const point of points) {
      if (segmentIndex !== undefined && point.segmentIndex !== segmentIndex) text += '</trkseg>\n<trkseg>\n';
      segmentIndex = point.segmentIndex;
      text += formatTrackPoint(point);
    }
    yield text;
  }
  yield '</trkseg>\n</trk>\n</gpx>\n';
}
