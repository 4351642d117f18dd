// Users keep packages for years. These files must import unchanged in every later release: never regenerate them.
import { unzipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { launchHeadlessApp } from '../../../dev/standIns/headlessApp';
import { buildPoints, importBytes, readManifestText, readTripContent } from '../../support/packages';

const readFixture = (name: string) => new Uint8Array(readFileSync(join(__dirname, '../../fixtures', name)));

async function importTrip(fixtureName: string) {
  const app = await launchHeadlessApp();
  return readTripContent(app, (await importBytes(app, readFixture(fixtureName))).id);
}

test('a version 1 trip imports', async () => {
  const [, photo, thumbnail, video, memo] = Object.values(unzipSync(readFixture('trip-v1.zip'))).map(
    (bytes) => Buffer.from(bytes).toString('hex'),
  );
  expect(await importTrip('trip-v1.zip')).toMatchObject({
    trip: {
      name: '7/4 10:30 "Bay" 50% 🎣',
      utcOffsetMinutes: 660,
      distanceM: 34_077,
      pointCount: 4,
      origin: 'own',
    },
    points: buildPoints(4),
    waypoints: [
      {
        title: 'Shark Island',
        speedMps: 18.52,
        notes: [
          { kind: 'photo', file: photo, thumbnail },
          { kind: 'text', text: 'Glassy water' },
        ],
      },
      {
        title: '',
        notes: [
          { kind: 'video', file: video, extension: 'mov', durationS: 12.5 },
          { kind: 'audio', file: memo, waveform: [0, 0.5, 1] },
        ],
      },
    ],
  });
});

test('that trip imports the same after Info-ZIP packed it in an accented directory with macOS metadata', async () => {
  expect(await importTrip('trip-v1-rezipped.zip')).toEqual(await importTrip('trip-v1.zip'));
});

test('a version 1 holeshot imports', async () => {
  const bytes = readFixture('holeshot-v1.zip');
  const { entity, samples } = JSON.parse(readManifestText(bytes));
  const app = await launchHeadlessApp();
  await importBytes(app, bytes);
  expect(await app.runtime.holeshots.readHoleshot(entity.id)).toMatchObject({ holeshot: entity, samples });
});
