import { buildFile } from '@/testing/files-builders';
import { ENCODED_IMAGE_BYTES, PDF_BYTES, PHOTO_BYTES } from '@/testing/test-media';
import { createJsonResponse, createProblemResponse } from '@/testing/test-network';
import { createTestSession, type TestSession } from '@/testing/test-session';

import typeCases from '../../../server/testdata/rules/file-types.json';
import { loadFileBytes, loadThumbnailUri } from './content';
import { detectMimeType, MAX_FILE_BYTES } from './file-type';
import { deleteFile, queueUploads, retryUpload } from './mutations';
import { prepareFile } from './prepare-file';
import { listFiles } from './queries';

const clientId = 'client-1';

function prepareBytes(session: TestSession, bytes: Uint8Array, name = 'Zeugnis.pdf') {
  return prepareFile(session, { ...session.device.media.createTemporaryFile(name, bytes), name });
}

async function queuePhoto(session: TestSession) {
  const file = await prepareBytes(session, PHOTO_BYTES, 'IMG_0412.HEIC');
  await queueUploads(session, [file], { clientId });
  return file;
}

describe('detectMimeType', () => {
  it.each(typeCases)('$name', ({ headerHex, expectedMime }) => {
    expect(detectMimeType(Buffer.from(headerHex, 'hex')) ?? '').toBe(expectedMime);
  });
});

describe('prepareFile', () => {
  it('stores a PDF unchanged', async () => {
    const session = await createTestSession();

    const file = await prepareBytes(session, PDF_BYTES);

    expect(await session.files.read(file.id)).toEqual(PDF_BYTES);
  });

  it('stores only the re-encoded pixels of a photo', async () => {
    const session = await createTestSession();

    const file = await prepareBytes(session, PHOTO_BYTES, 'IMG_0412.HEIC');

    expect(file).toMatchObject({ name: 'IMG_0412.jpg', mime: 'image/jpeg' });
    expect(await session.files.read(file.id)).toEqual(ENCODED_IMAGE_BYTES);
  });

  it.each([
    ['file_too_large', new Uint8Array(MAX_FILE_BYTES + 1)],
    ['unsupported_file_type', new TextEncoder().encode('<html>')],
  ])('refuses with %s and keeps no copy', async (code, bytes) => {
    const session = await createTestSession();

    await expect(prepareBytes(session, bytes)).rejects.toMatchObject({ code });

    expect(await session.files.list()).toEqual([]);
    expect(session.device.media.temporaryFiles.size).toBe(0);
  });
});

describe('upload queue', () => {
  it('uploads a photo whose temporary file is gone', async () => {
    const session = await createTestSession();
    const file = await queuePhoto(session);
    session.device.network.respond('POST /files', () => createJsonResponse(buildFile({ ...file, clientId })));
    expect(session.device.media.temporaryFiles.size).toBe(0);

    await session.sync.sendUploads();

    expect(await listFiles(session.database, { clientId })).toMatchObject([
      { id: file.id, uploadState: 'done' },
    ]);
  });

  it('lists an interrupted upload as failed', async () => {
    const session = await createTestSession();
    await queuePhoto(session);

    await expect(session.sync.sendUploads()).rejects.toMatchObject({ code: 'needs_connection' });

    expect(await listFiles(session.database, { clientId })).toMatchObject([{ uploadState: 'failed' }]);
  });

  it('keeps a rejected upload until a retry delivers it', async () => {
    const session = await createTestSession();
    const file = await queuePhoto(session);
    session.device.network.respond('POST /files', () => createProblemResponse(404, 'not_found'));
    await session.sync.sendUploads();
    expect(await listFiles(session.database, { clientId })).toMatchObject([
      { rejection: { code: 'not_found' } },
    ]);

    session.device.network.respond('POST /files', () => createJsonResponse(buildFile({ ...file, clientId })));
    await retryUpload(session, file.id);

    expect(await listFiles(session.database, { clientId })).toMatchObject([{ uploadState: 'done' }]);
  });

  it('never uploads a file that was deleted while queued', async () => {
    const session = await createTestSession();
    const file = await queuePhoto(session);

    await deleteFile(session, file.id);
    await session.sync.sendUploads();

    expect(session.device.network.requests).toEqual([]);
    expect(await session.files.list()).toEqual([]);
  });
});

describe('loadFileBytes', () => {
  it('downloads a file once for its thumbnail, the viewer and later use', async () => {
    const session = await createTestSession();
    const file = buildFile({ mime: 'image/jpeg' });
    session.device.network.respond('GET /files/', () => ({ status: 200, body: PHOTO_BYTES }));

    await Promise.all([loadThumbnailUri(session, file), loadFileBytes(session, file.id)]);

    expect(await loadFileBytes(session, file.id)).toEqual(PHOTO_BYTES);
    expect(session.device.network.requests).toHaveLength(1);
  });
});
