import { downloadBytes } from '@/api/client';
import { encodeDataUri } from '@/lib/base64';
import type { Session } from '@/session/session';

import { getEncodingFormat } from './file-type';
import type { PreparedFile } from './prepare-file';

const THUMBNAIL_EDGE_PIXELS = 480;

const downloadsByFileId = new Map<string, Promise<Uint8Array>>();
let lastThumbnailTask: Promise<unknown> = Promise.resolve();

async function downloadFile(session: Session, fileId: string, onProgress?: (fraction: number) => void) {
  const bytes = await downloadBytes(session.send, `/files/${fileId}`, {
    onProgress: (receivedBytes, totalBytes) => onProgress?.(totalBytes ? receivedBytes / totalBytes : 0),
  });
  await session.files.write(fileId, bytes);
  return bytes;
}

/** Reads the phone's encrypted copy, or downloads the file and keeps one. Concurrent callers share a download. */
export async function loadFileBytes(
  session: Session,
  fileId: string,
  onProgress?: (fraction: number) => void,
): Promise<Uint8Array> {
  const storedBytes = await session.files.read(fileId);
  if (storedBytes) return storedBytes;
  const download =
    downloadsByFileId.get(fileId) ??
    downloadFile(session, fileId, onProgress).finally(() => downloadsByFileId.delete(fileId));
  downloadsByFileId.set(fileId, download);
  return download;
}

/** Returns a data URI, so that the decrypted image exists only in memory. */
export async function loadThumbnailUri(session: Session, file: PreparedFile): Promise<string> {
  const name = `${file.id}.thumbnail`;
  const format = getEncodingFormat(file.mime);
  const storedBytes = await session.files.read(name);
  if (storedBytes) return encodeDataUri(`image/${format}`, storedBytes);

  const fileBytes = await loadFileBytes(session, file.id);
  // A decoded photo takes tens of megabytes, so a list's thumbnails are made one at a time.
  const task = lastThumbnailTask.then(() =>
    session.device.media.encodeImage(encodeDataUri(file.mime, fileBytes), {
      format,
      maxEdgePixels: THUMBNAIL_EDGE_PIXELS,
    }),
  );
  lastThumbnailTask = task.catch(() => undefined);
  const bytes = await task;
  await session.files.write(name, bytes);
  return encodeDataUri(`image/${format}`, bytes);
}
