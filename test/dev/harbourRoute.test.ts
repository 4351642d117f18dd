import { VectorTile } from '@mapbox/vector-tile';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { readFileSync } from 'node:fs';
import Pbf from 'pbf';
import { PMTiles } from 'pmtiles';

import { createBoatState, stepBoat } from '../../dev/simulator/boatModel';
import { HARBOUR_ROUTE } from '../../dev/simulator/harbourRoute';
import { scenarioSchema } from '../../dev/simulator/scenario';

const SYDNEY_TILE = { zoom: 8, x: 235, y: 153 };

async function readWaterPolygons({ zoom, x, y }) {
  const archive = new Uint8Array(readFileSync('assets/map/coastline.pmtiles'));
  const tiles = new PMTiles({
    getKey: () => 'coastline',
    getBytes: async (offset, length) => ({ data: archive.slice(offset, offset + length).buffer }),
  });
  const { layers } = new VectorTile(new Pbf((await tiles.getZxy(zoom, x, y)).data));
  return [layers.sea, layers.inland_water].flatMap((layer) =>
    Array.from({ length: layer.length }, (_, index) => layer.feature(index).toGeoJSON(x, y, zoom)),
  );
}

test('two laps of the simulated route stay on the water of the bundled map', async () => {
  const waterPolygons = await readWaterPolygons(SYDNEY_TILE);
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
    positions.filter(
      (position) => !waterPolygons.some((polygon) => booleanPointInPolygon(position, polygon)),
    ),
  ).toEqual([]);
});
