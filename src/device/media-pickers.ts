import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import type { MediaService } from './media-types';

/** The system pickers need no permission, and hand over temporary copies. */
export const pickerServices: Pick<MediaService, 'pickPhotos' | 'pickDocuments'> = {
  async pickPhotos(maxCount) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
    return (assets ?? []).map(({ uri, fileName }) => ({ uri, name: fileName ?? undefined }));
  },
  async pickDocuments(mimeTypes) {
    const { assets } = await getDocumentAsync({
      type: mimeTypes,
      multiple: true,
      // iOS has made a copy already. After a second one, the first would stay on the disk unencrypted.
      copyToCacheDirectory: Platform.OS !== 'ios',
      base64: false,
    });
    return (assets ?? []).map(({ uri, name }) => ({ uri, name }));
  },
};
