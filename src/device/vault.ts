import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import { deleteTemporaryMedia } from './media';
import { deleteSharedFiles } from './sharing';
import { wrapSqliteDatabase } from './sqlite-connection';
import type { FileStore, SqlConnection, VaultService } from './types';

/** The backup exclusion in plugins/ names this directory too. */
function getVaultDirectory(userId: string): Directory {
  return new Directory(Paths.document, 'vaults', userId);
}

async function openEncryptedDatabase(directory: Directory, key: string): Promise<SqlConnection> {
  const directoryPath = decodeURIComponent(directory.uri.replace('file://', ''));
  const database = await openDatabaseAsync('cache.db', { useNewConnection: true }, directoryPath);
  await database.execAsync(`PRAGMA key = "x'${key}'"`);
  // Plain SQLite ignores PRAGMA key and would store everything unencrypted.
  if (!(await database.getFirstAsync('PRAGMA cipher_version'))) {
    await database.closeAsync();
    throw new Error('expo-sqlite was built without SQLCipher; enable useSQLCipher in app.config.ts');
  }
  await database.execAsync('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL');
  return wrapSqliteDatabase(database);
}

async function decryptBytes(combinedBytes: Uint8Array, key: AESEncryptionKey): Promise<Uint8Array> {
  const sealedData = AESSealedData.fromCombined(combinedBytes);
  const bytes = await aesDecryptAsync(sealedData, key);
  // On older Android versions, expo-crypto returns a buffer with tagSize zero bytes after the plaintext.
  return bytes.subarray(0, sealedData.combinedSize - sealedData.ivSize - sealedData.tagSize);
}

function createFileStore(directory: Directory, key: AESEncryptionKey): FileStore {
  return {
    async write(name, bytes) {
      const encrypted = await aesEncryptAsync(bytes, key);
      // A crash during the write must not leave a truncated file under the final name.
      const partialFile = new File(directory, `${name}.partial`);
      partialFile.write(await encrypted.combined());
      await partialFile.move(new File(directory, name), { overwrite: true });
    },
    async read(name) {
      const file = new File(directory, name);
      return file.exists ? decryptBytes(await file.bytes(), key) : null;
    },
    async remove(name) {
      const file = new File(directory, name);
      if (file.exists) file.delete();
    },
    list: async () => directory.list().map((entry) => entry.name),
  };
}

function deleteUnencryptedCopies(): void {
  deleteSharedFiles();
  deleteTemporaryMedia();
}

export const vault: VaultService = {
  async open(userId, key) {
    deleteUnencryptedCopies();
    const directory = getVaultDirectory(userId);
    const fileDirectory = new Directory(directory, 'files');
    fileDirectory.create({ intermediates: true, idempotent: true });
    return {
      files: createFileStore(fileDirectory, await AESEncryptionKey.import(key, 'hex')),
      connection: await openEncryptedDatabase(directory, key),
    };
  },
  async delete(userId) {
    deleteUnencryptedCopies();
    const directory = getVaultDirectory(userId);
    if (directory.exists) directory.delete();
  },
};
