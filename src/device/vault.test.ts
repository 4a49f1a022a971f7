import { aesDecryptAsync } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';

import { vault } from './vault';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({
  AESEncryptionKey: { import: jest.fn() },
  AESSealedData: {
    fromCombined: (bytes: Uint8Array) => ({ combinedSize: bytes.length, ivSize: 12, tagSize: 16 }),
  },
  aesDecryptAsync: jest.fn(),
}));
jest.mock('expo-file-system', () => ({
  Paths: {},
  File: jest.fn(() => ({ exists: true, bytes: async () => new Uint8Array(12 + 3 + 16) })),
  Directory: jest.fn(() => ({ uri: 'file:///data/App%20Data/vaults/user/', create: jest.fn() })),
}));
jest.mock('./media', () => ({ deleteTemporaryMedia: jest.fn() }));

function mockSqlite(cipherVersionRow: object | null) {
  const database = {
    execAsync: jest.fn(),
    getFirstAsync: async () => cipherVersionRow,
    closeAsync: jest.fn(),
  };
  (openDatabaseAsync as jest.Mock).mockResolvedValue(database);
  return database;
}

it('sets the key before any other statement', async () => {
  const database = mockSqlite({ cipher_version: '4.6.1' });

  await vault.open('user', 'abcd');

  expect(database.execAsync).toHaveBeenNthCalledWith(1, `PRAGMA key = "x'abcd'"`);
});

it('refuses an SQLite without SQLCipher', async () => {
  mockSqlite(null);

  await expect(vault.open('user', 'abcd')).rejects.toThrow('without SQLCipher');
});

it('drops the zero bytes that older Android versions append to a decrypted file', async () => {
  mockSqlite({ cipher_version: '4.6.1' });
  (aesDecryptAsync as jest.Mock).mockResolvedValue(Uint8Array.of(1, 2, 3, ...new Uint8Array(16)));
  const { files } = await vault.open('user', 'abcd');

  expect(await files.read('file')).toEqual(Uint8Array.of(1, 2, 3));
});
