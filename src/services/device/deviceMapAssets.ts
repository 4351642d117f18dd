import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import coastlineAsset from '../../../assets/map/coastline.pmtiles';
import placeListAsset from '../../../assets/map/places.tsv';
import type { MapAssets } from '../mapAssets';

/** Android keeps bundled assets inside the APK; downloadAsync copies one to a `file://` address. */
async function getLocalUri(assetModuleId: number): Promise<string> {
  const { localUri, name } = await Asset.fromModule(assetModuleId).downloadAsync();
  if (localUri === null) throw new Error(`asset ${name} has no localUri`);
  return localUri;
}

export const deviceMapAssets: MapAssets = {
  getCoastlineUri: () => getLocalUri(coastlineAsset),
  readPlaceList: async () => new File(await getLocalUri(placeListAsset)).text(),
};
