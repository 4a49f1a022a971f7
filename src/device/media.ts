import { Directory, File, Paths } from 'expo-file-system';

import { cameraServices } from './media-camera';
import { saveEncodedImage } from './media-image';
import PdfPages from './media-pdf-pages';
import { pickerServices } from './media-pickers';
import type { MediaService } from './media-types';

const TEMPORARY_DIRECTORY_NAMES = ['Camera', 'DocumentPicker', 'ImageManipulator', 'ImagePicker'];

/** Removes the unencrypted copies that a killed process left in the Expo modules' cache directories. */
export function deleteTemporaryMedia(): void {
  for (const name of TEMPORARY_DIRECTORY_NAMES) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.list().forEach((entry) => entry.delete());
  }
}

function deleteTemporaryFile(uri: string): void {
  // A picker could return the user's original, which is not the app's to delete.
  if (!uri.startsWith('file:')) return;
  const file = new File(uri);
  if (file.exists) file.delete();
}

export const media: MediaService = {
  ...cameraServices,
  ...pickerServices,
  getTemporaryFileSize: async (uri) => new File(uri).size,
  readTemporaryFile: (uri) => new File(uri).bytes(),
  deleteTemporaryFile,
  async encodeImage(uri, encoding) {
    const encodedUri = await saveEncodedImage(uri, encoding);
    try {
      return await new File(encodedUri).bytes();
    } finally {
      deleteTemporaryFile(encodedUri);
    }
  },
  PdfPages,
};
