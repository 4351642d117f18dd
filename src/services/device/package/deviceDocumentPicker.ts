import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { DocumentPicker } from '../../packageServices';
import { prepareDestination } from '../deviceFileStore';

export const deviceDocumentPicker: DocumentPicker = {
  async pickFile(destination) {
    // Providers report a zip file under several MIME types, so the content decides instead.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    await new File(asset.uri).move(prepareDestination(destination));
    return asset.name;
  },
};
