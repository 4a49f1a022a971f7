import { Camera } from 'expo-camera';
import { ImageManipulator } from 'expo-image-manipulator';

import { media } from './media';

const ENCODED_URI = 'file:///cache/ImageManipulator/encoded.jpg';
const mockExistingUris = new Set<string>();

jest.mock('./media-pdf-pages', () => () => null);
jest.mock('expo-camera', () => ({ Camera: { getCameraPermissionsAsync: jest.fn() } }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri: string) => ({
    exists: mockExistingUris.has(uri),
    bytes: async () => Uint8Array.of(1),
    delete: () => mockExistingUris.delete(uri),
  })),
}));

/** Returns the manipulator's `resize`. */
function stubImage(width: number, height: number) {
  async function saveAsync() {
    mockExistingUris.add(ENCODED_URI);
    return { uri: ENCODED_URI };
  }
  const context = {
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => ({ width, height, saveAsync, release: jest.fn() }),
    release: jest.fn(),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  return context.resize;
}

const encodePhoto = () =>
  media.encodeImage('file:///cache/photo.heic', { format: 'jpeg', maxEdgePixels: 2400 });

describe('encodeImage', () => {
  it.each([
    [4000, 3000, [[{ width: 2400 }]]],
    [3000, 4000, [[{ height: 2400 }]]],
    [800, 600, []],
  ])('limits the longer edge of %i × %i without enlarging it', async (width, height, expectedCalls) => {
    const resize = stubImage(width, height);

    await encodePhoto();

    expect(resize.mock.calls).toEqual(expectedCalls);
  });

  it('leaves no unencrypted result on disk', async () => {
    stubImage(800, 600);

    expect(await encodePhoto()).toEqual(Uint8Array.of(1));
    expect(mockExistingUris.has(ENCODED_URI)).toBe(false);
  });
});

describe('deleteTemporaryFile', () => {
  it('keeps a document of another app', () => {
    mockExistingUris.add('content://documents/1');

    media.deleteTemporaryFile('content://documents/1');

    expect(mockExistingUris.has('content://documents/1')).toBe(true);
  });
});

describe('getCameraPermission', () => {
  it.each([
    [{ granted: true, canAskAgain: true }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'requestable'],
    [{ granted: false, canAskAgain: false }, 'blocked'],
  ])('converts %j to %s', async (response, expected) => {
    jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValue(response as never);

    expect(await media.getCameraPermission()).toBe(expected);
  });
});
