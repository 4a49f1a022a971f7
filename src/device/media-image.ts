import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { ImageEncoding } from './media-types';

const JPEG_QUALITY = 0.8;

/** Returns the URI of a new temporary file. The manipulator applies the EXIF orientation as it loads an image. */
export async function saveEncodedImage(
  uri: string,
  { format, maxEdgePixels }: ImageEncoding,
): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  let image = await context.renderAsync();
  try {
    if (Math.max(image.width, image.height) > maxEdgePixels) {
      const original = image;
      const size = original.width > original.height ? { width: maxEdgePixels } : { height: maxEdgePixels };
      image = await context.resize(size).renderAsync();
      original.release();
    }
    const result = await image.saveAsync({
      format: format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
    return result.uri;
  } finally {
    // A decoded photo takes about 50 MB, which the garbage collector would free too late.
    image.release();
    context.release();
  }
}
