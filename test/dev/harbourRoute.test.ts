import { VectorTile } from '@mapbox/vector-tile';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { readFileSync } from 'node:fs';
import Pbf from 'pbf';
import { PMTiles } from 'pmtiles';

import { createBoatState, stepBoat } from '../../dev/simulator/boatModel';
import { HARBOUR_ROUTE } from '../../dev/simulator/harbourRoute';
import { scenarioSchema } from '../../dev/simulator/scenario';

const SYDNEY_TILE = { zoom: 8, x: 235, y: 153 };

async function readSeaPolygons({ zoom, x, y }) {
  const archive = new Uint8Array(readFileSync('assets/map/coastline.pmtiles'));
  const tiles = new PMTiles({
    getKey: () => 'coastline',
    getBytes: async (offset, length) => ({ data: archive.slice(offset, offset + length).buffer }),
  });
  const { sea } = new VectorTile(new Pbf((await tiles.getZxy(zoom, x, y)).data)).layers;
  return Array.from({ length: sea.length }, (_, index) => sea.feature(index).toGeoJSON(x, y, zoom));
}

test('two laps of the simulated route stay on the water of the bundled map', async () => {
  const seaPolygons = await readSeaPolygons(SYDNEY_TILE);
  const scenario = scenarioSchema.parse({});
  const positions = [];
  for (
    let boat = createBoatState(scenario);
    boat.markIndex <= 2 * HARBOUR_ROUTE.length;
    boat = stepBoat(boat, scenario, 2)
  ) {
    positions.push([boat.lon, boat.lat]);
  }
  expect(
    positions.filter((position) => !seaPolygons.some((polygon) => booleanPointInPolygon(position, polygon))),
  ).toEqual([]);
});
