import { cameraServices } from '@/device/media-camera';
import { saveEncodedImage } from '@/device/media-image';
import PdfPages from '@/device/media-pdf-pages';
import { pickerServices } from '@/device/media-pickers';
import type { MediaService } from '@/device/media-types';

async function readBytes(uri: string): Promise<Uint8Array> {
  return new Uint8Array(await (await fetch(uri)).arrayBuffer());
}

/** The Expo modules run in the browser too. Only their temporary files are object URLs there. */
export const media: MediaService = {
  ...cameraServices,
  ...pickerServices,
  // The browser's module reports every refusal as one that can be asked again.
  async getCameraPermission() {
    const { state } = await navigator.permissions.query({ name: 'camera' });
    return ({ granted: 'granted', prompt: 'requestable', denied: 'blocked' } as const)[state];
  },
  requestCameraPermission: async () =>
    (await cameraServices.requestCameraPermission()) === 'granted' ? 'granted' : 'blocked',
  getTemporaryFileSize: async (uri) => (await readBytes(uri)).length,
  readTemporaryFile: readBytes,
  deleteTemporaryFile: (uri) => URL.revokeObjectURL(uri),
  encodeImage: async (uri, encoding) => readBytes(await saveEncodedImage(uri, encoding)),
  PdfPages,
};
