import { COAMING_FRACTION, COCKPIT, locateBottom, locateDeck, locateSide, TRANSOM_Z } from './hullShape';
import { BOAT_COLORS, type BoatMaterial } from './materials';
import {
  addPortSide,
  createRoundedBox,
  createTube,
  divideRange,
  interpolate,
  sampleSurface,
  triangulateSurfaces,
  type MeshData,
  type Point,
  type Surface,
} from './surfaces';

type Part = Partial<Record<BoatMaterial, Surface[]>>;

/** Closer together at the bow, where the hull curves most. */
const listStations = (start: number, end: number, stepCount: number): number[] =>
  divideRange(0, Math.PI / 2, stepCount).map((angleRad) => interpolate(start, end, Math.sin(angleRad)));

const HULL_STATIONS = listStations(0, 1, 16);
const FOREDECK_STATIONS = listStations(COCKPIT.foreStation, 1, 9);
const COCKPIT_STATIONS = divideRange(COCKPIT.aftStation, COCKPIT.foreStation, 4);

const raisePoint = ([x, y, z]: Point, height: number): Point => [x, y + height, z];
const dropToFloor = ([x, , z]: Point): Point => [0.88 * x, COCKPIT.floorY, z];
const moveToCenterline = ([, y, z]: Point): Point => [0, y, z];

function createHull(): Part {
  const createBand = (fractions: number[]): Surface[] => {
    const transomEdge = fractions.map((fraction) => locateSide(0, fraction));
    const side = sampleSurface(HULL_STATIONS, fractions, locateSide);
    return addPortSide([side, [transomEdge, transomEdge.map(moveToCenterline)]]);
  };
  const bottomEdge = [locateBottom(0, 0), locateBottom(0, 1)];
  const sheerLine = HULL_STATIONS.map((station) => locateSide(station, 1));
  return {
    trim: addPortSide([
      sampleSurface(HULL_STATIONS, [0, 1], locateBottom),
      [bottomEdge, bottomEdge.map(moveToCenterline)],
      createTube(sheerLine, 0.034),
    ]),
    gelcoat: [...createBand([0, 0.14]), ...createBand([0.78, 1])],
    paint: createBand([0.14, 0.42, 0.7]),
    accent: createBand([0.7, 0.78]),
  };
}

function createDeck(): Part {
  const gunwaleFractions = [0, 0.25, 1].map((fraction) => fraction * COAMING_FRACTION);
  const fullFractions = [...gunwaleFractions, 0.35, 0.6, 1];
  const transomEdge = fullFractions.map((fraction) => locateDeck(0, fraction));
  const sheerY = locateDeck(0, 0)[1];
  const inlay = sampleSurface(listStations(0.7, 0.965, 6), divideRange(0.24, 0.94, 3), (station, fraction) =>
    raisePoint(locateDeck(station, fraction), 0.016),
  );
  return {
    gelcoat: addPortSide([
      sampleSurface([0, COCKPIT.aftStation], fullFractions, locateDeck),
      sampleSurface(COCKPIT_STATIONS, gunwaleFractions, locateDeck),
      sampleSurface(FOREDECK_STATIONS, fullFractions, locateDeck),
      [transomEdge, transomEdge.map(([x, , z]): Point => [x, sheerY, z])],
    ]),
    teak: addPortSide([inlay]),
  };
}

function createCockpit(): Part {
  const coaming = COCKPIT_STATIONS.map((station) => locateDeck(station, COAMING_FRACTION));
  const floorEdge = coaming.map(dropToFloor);
  const createBulkhead = (station: number): Surface => {
    const edge = divideRange(COAMING_FRACTION, 1, 4).map((fraction) => locateDeck(station, fraction));
    return [edge, edge.map(dropToFloor)];
  };
  const dashboardZ = locateDeck(COCKPIT.foreStation, 1)[2];
  const wheelRim = divideRange(0, 2 * Math.PI, 12).map((angleRad): Point => [
    0.47 + 0.17 * Math.cos(angleRad),
    0.98 + 0.16 * Math.sin(angleRad),
    dashboardZ + 0.2,
  ]);
  return {
    gelcoat: addPortSide([
      [coaming, floorEdge],
      createBulkhead(COCKPIT.aftStation),
      createBulkhead(COCKPIT.foreStation),
    ]),
    teak: addPortSide([[floorEdge, floorEdge.map(moveToCenterline)]]),
    trim: [
      createTube(wheelRim, 0.026, [0, 0, 1]),
      createRoundedBox({ center: [0.47, 1.02, dashboardZ - 0.03], size: [0.62, 0.22, 0.26], radius: 0.09 }),
    ],
  };
}

function createSeats(): Part {
  return {
    cushion: addPortSide([
      createRoundedBox({ center: [0.47, 0.52, -0.06], size: [0.56, 0.3, 0.56], radius: 0.1 }),
      createRoundedBox({ center: [0.47, 0.8, 0.24], size: [0.56, 0.62, 0.17], radius: 0.08, rake: 0.2 }),
      createRoundedBox({ center: [0.44, 0.47, 1.36], size: [0.88, 0.32, 0.6], radius: 0.09 }),
      createRoundedBox({ center: [0.44, 0.76, 1.7], size: [0.88, 0.46, 0.2], radius: 0.09, rake: 0.2 }),
    ]),
  };
}

/** `fraction` runs from 0 at the centreline to 1 at the aft end, and `height` from 0 at the deck to 1. */
function locateWindscreen(fraction: number, height: number): Point {
  const angleRad = (fraction * Math.PI) / 2;
  const station = 0.38 + 0.3 * Math.cos(angleRad) ** 0.8;
  const [x, y, z] = locateDeck(station, 1 - 0.89 * Math.sin(angleRad) ** 0.8);
  const rise = height * 0.44 * (1 - fraction ** 6);
  return [x * (1 - 0.22 * rise), y + rise, z + rise * Math.cos(angleRad)];
}

function createWindscreen(): Part {
  const fractions = divideRange(0, 1, 14);
  const createRail = (height: number, radius: number): Surface =>
    createTube(
      fractions.map((fraction) => locateWindscreen(fraction, height)),
      radius,
    );
  const createPost = (fraction: number): Surface =>
    createTube([locateWindscreen(fraction, 0), locateWindscreen(fraction, 1)], 0.022, [1, 0, 0]);
  return {
    glass: addPortSide([sampleSurface(fractions, [0, 1], locateWindscreen)]),
    trim: addPortSide([createRail(1, 0.03), createRail(0, 0.022), createPost(1 / 7), createPost(4 / 7)]),
  };
}

function createStern(): Part {
  const z = TRANSOM_Z + 0.42;
  return {
    trim: [
      createRoundedBox({ center: [0, 0.96, z], size: [0.52, 0.58, 0.78], radius: 0.2, rake: -0.12 }),
      createRoundedBox({ center: [0, 0.16, z + 0.02], size: [0.2, 1.2, 0.36], radius: 0.09 }),
      createRoundedBox({ center: [0, 0.46, z - 0.24], size: [0.34, 0.34, 0.4], radius: 0.05 }),
      createRoundedBox({ center: [0, -0.42, z + 0.08], size: [0.18, 0.18, 0.62], radius: 0.09 }),
    ],
    accent: [createRoundedBox({ center: [0, 0.96, z], size: [0.55, 0.08, 0.44], radius: 0.015 })],
    teak: addPortSide([
      createRoundedBox({ center: [0.62, 0.3, TRANSOM_Z + 0.18], size: [0.66, 0.08, 0.46], radius: 0.04 }),
    ]),
  };
}

/** Returns one mesh for each material of a 5.7 m runabout with an outboard motor. */
export function buildRunaboutMeshes(): (MeshData & { material: BoatMaterial })[] {
  const parts = [
    createHull(),
    createDeck(),
    createCockpit(),
    createSeats(),
    createWindscreen(),
    createStern(),
  ];
  return (Object.keys(BOAT_COLORS) as BoatMaterial[]).map((material) => ({
    material,
    ...triangulateSurfaces(parts.flatMap((part) => part[material] ?? [])),
  }));
}
