import { interpolate, type Point } from './surfaces';

// A station is a position along the hull, from 0 at the transom to 1 at the bow. All points are to starboard.

export const TRANSOM_Z = 2.3;
export const COCKPIT = { aftStation: 0.1, foreStation: 0.56, floorY: 0.3, halfWidth: 0.88 };

const DECK_LENGTH = 5.7;
const CHINE_LENGTH = 5.05;
const MAX_HALF_BEAM = 1.14;
const WIDEST_STATION = 0.38;
const GUNWALE_WIDTH = 0.2;

function computeHalfBeam(station: number): number {
  if (station < WIDEST_STATION) return MAX_HALF_BEAM * (1 - 0.07 * (1 - station / WIDEST_STATION) ** 2);
  const bowFraction = Math.min(1, (station - WIDEST_STATION) / (1 - WIDEST_STATION));
  return MAX_HALF_BEAM * (1 - bowFraction ** 2.4) ** 0.8;
}

function locateChine(station: number): Point {
  const x = computeHalfBeam(station) * (0.9 - 0.3 * station ** 2);
  return [x, 0.02 + 0.26 * station ** 3, TRANSOM_Z - CHINE_LENGTH * station];
}

function locateSheer(station: number): Point {
  return [computeHalfBeam(station), 0.72 + 0.3 * station ** 1.4, TRANSOM_Z - DECK_LENGTH * station];
}

/** `fraction` runs from 0 at the keel to 1 at the chine. */
export function locateBottom(station: number, fraction: number): Point {
  const [x, y, z] = locateChine(station);
  return [x * fraction, interpolate(-0.32 + 0.6 * station ** 8, y, fraction), z];
}

/** `fraction` runs from 0 at the chine to 1 at the sheer. The side is convex aft and flared at the bow. */
export function locateSide(station: number, fraction: number): Point {
  const chine = locateChine(station);
  const sheer = locateSheer(station);
  const flareFraction = fraction + (0.6 - 1.1 * station) * fraction * (1 - fraction);
  return [
    interpolate(chine[0], sheer[0], flareFraction),
    interpolate(chine[1], sheer[1], fraction),
    interpolate(chine[2], sheer[2], fraction),
  ];
}

/** `fraction` runs from 0 at the sheer to 1 at the centreline. */
export function locateDeck(station: number, fraction: number): Point {
  const [halfBeam, y, z] = locateSheer(station);
  const camber = (0.1 + 0.16 * station) * Math.sqrt(halfBeam / MAX_HALF_BEAM);
  return [halfBeam * (1 - fraction), y + camber * Math.sqrt(1 - (1 - fraction) ** 2), z];
}

/** The deck fraction at which the cockpit opens. */
export const COAMING_FRACTION = GUNWALE_WIDTH / MAX_HALF_BEAM;
