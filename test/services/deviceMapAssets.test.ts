import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';

import { deviceMapAssets } from '../../src/services/device/deviceMapAssets';

function mockLocalUri(localUri: string) {
  jest
    .spyOn(Asset, 'fromModule')
    .mockReturnValue({ uri: 'assets_map_data', downloadAsync: async () => ({ localUri }) });
}

test('the coastline address is the local copy, not the resource name', async () => {
  mockLocalUri('file:///mock/cache/coastline.pmtiles');
  expect(await deviceMapAssets.getCoastlineUri()).toBe('file:///mock/cache/coastline.pmtiles');
});

test('the place list is read from its local copy', async () => {
  const file = new File(Paths.cache, 'places.tsv');
  file.write('name\tlat\tlon');
  mockLocalUri(file.uri);
  expect(await deviceMapAssets.readPlaceList()).toBe('name\tlat\tlon');
});
