import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { MediaService } from './media-types';

/** The system pickers need no permission, and hand over copies in the app's cache directory. */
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
      copyToCacheDirectory: true,
      base64: false,
    });
    return (assets ?? []).map(({ uri, name }) => ({ uri, name }));
  },
};
