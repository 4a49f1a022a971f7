import { randomUUID } from 'node:crypto';
import { useEffect, useImperativeHandle } from 'react';

import type { CameraPermission, CameraPreviewProps, MediaService, TemporaryFile } from '@/device/media-types';

export const PDF_BYTES = new TextEncoder().encode('%PDF-1.7\n%%EOF\n');
/** The start of a JPEG with an EXIF segment. */
export const PHOTO_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xe1);
/** What `encodeImage` returns for every image. */
export const ENCODED_IMAGE_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0);

export function createTestMedia() {
  const temporaryFiles = new Map<string, Uint8Array>();

  function createTemporaryFile(name: string | undefined, bytes: Uint8Array): TemporaryFile {
    const uri = `file:///cache/${randomUUID()}`;
    temporaryFiles.set(uri, bytes);
    return { uri, name };
  }

  async function readTemporaryFile(uri: string): Promise<Uint8Array> {
    const bytes = temporaryFiles.get(uri);
    if (!bytes) throw new Error(`temporary file ${uri} does not exist`);
    return bytes;
  }

  function CameraPreview({ ref, onReady }: CameraPreviewProps) {
    useImperativeHandle(ref, () => ({ takePhoto: async () => createTemporaryFile(undefined, PHOTO_BYTES) }));
    useEffect(() => void onReady(), [onReady]);
    return null;
  }

  const service = {
    pickPhotos: jest.fn(async () => [createTemporaryFile('IMG_0412.HEIC', PHOTO_BYTES)]),
    pickDocuments: jest.fn(async () => [createTemporaryFile('Zeugnis.pdf', PDF_BYTES)]),
    getTemporaryFileSize: async (uri: string) => (await readTemporaryFile(uri)).length,
    readTemporaryFile,
    deleteTemporaryFile: (uri: string) => void temporaryFiles.delete(uri),
    encodeImage: jest.fn(async (): Promise<Uint8Array> => ENCODED_IMAGE_BYTES),
    getCameraPermission: jest.fn(async (): Promise<CameraPermission> => 'granted'),
    requestCameraPermission: jest.fn(async (): Promise<CameraPermission> => 'granted'),
    CameraPreview,
    PdfPages: () => null,
  } satisfies MediaService;
  return { ...service, temporaryFiles, createTemporaryFile };
}
