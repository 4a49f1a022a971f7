import { openDatabaseAsync } from 'expo-sqlite';

import { vault } from './vault';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({ AESEncryptionKey: { import: jest.fn() } }));
jest.mock('expo-file-system', () => ({
  Paths: {},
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
