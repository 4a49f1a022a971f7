import type { FileAsset } from '@/api/schema';
import type { MediaService, TemporaryFile } from '@/device/media-types';
import type { Session } from '@/session/session';

import { detectMimeType, getEncodingFormat, MAX_FILE_BYTES, PDF_MIME_TYPE, setExtension } from './file-type';

/** Keeps the print of a photographed A4 page legible, at about 200 dpi. */
const MAX_IMAGE_EDGE_PIXELS = 2400;

/** Encrypted on the phone, but not queued yet. Unless it is queued, the next start deletes it. */
export type PreparedFile = Pick<FileAsset, 'id' | 'name' | 'mime' | 'sizeBytes'>;

/** Has the server's problem codes, so that both refusals read alike. */
export class FileRefusal extends Error {
  constructor(readonly code: 'file_too_large' | 'unsupported_file_type' | 'image_unreadable') {
    super(`the file was refused with code ${code}`);
  }
}

function checkSize(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTES) throw new FileRefusal('file_too_large');
}

async function readUploadContent(
  media: MediaService,
  uri: string,
): Promise<{ mime: string; bytes: Uint8Array }> {
  checkSize(await media.getTemporaryFileSize(uri));
  const originalBytes = await media.readTemporaryFile(uri);
  const mime = detectMimeType(originalBytes);
  if (!mime) throw new FileRefusal('unsupported_file_type');
  if (mime === PDF_MIME_TYPE) return { mime, bytes: originalBytes };

  // Even a small image is encoded anew, because that is what drops its location.
  const format = getEncodingFormat(mime);
  const bytes = await media.encodeImage(uri, { format, maxEdgePixels: MAX_IMAGE_EDGE_PIXELS }).catch(() => {
    throw new FileRefusal('image_unreadable');
  });
  checkSize(bytes.length);
  return { mime: `image/${format}`, bytes };
}

/** Checks, compresses and encrypts a picked file. The unencrypted copy is deleted whatever the result. */
export async function prepareFile(session: Session, source: Required<TemporaryFile>): Promise<PreparedFile> {
  const { media } = session.device;
  try {
    const { mime, bytes } = await readUploadContent(media, source.uri);
    const id = session.device.generateId();
    await session.files.write(id, bytes);
    return { id, name: setExtension(source.name, mime), mime, sizeBytes: bytes.length };
  } finally {
    media.deleteTemporaryFile(source.uri);
  }
}
