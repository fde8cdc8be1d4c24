import { getRandomBytesAsync } from 'expo-crypto';
import { Directory, Paths } from 'expo-file-system';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { deleteIfExists } from './file-system';
import { secureStorage } from './secure-storage';

const DATABASE_FILE_NAME = 'ruckcall.db';
const KEY_ITEM_NAME = 'database-key';
const KEY_BYTE_COUNT = 32;

// The default rollback journal is kept: a write-ahead log would retain deleted health records.
// `fullfsync` is what flushes the storage cache on iOS.
const CONNECTION_PRAGMAS = `
  PRAGMA synchronous = EXTRA;
  PRAGMA fullfsync = ON;
  PRAGMA secure_delete = ON;
`;

/** Opens the SQLCipher file. A failure never deletes it, since it holds unsent changes. */
export async function openDatabaseFile(): Promise<SQLiteDatabase> {
  const key = await getOrCreateKey();
  const connection = await openDatabaseAsync(
    DATABASE_FILE_NAME,
    // `PRAGMA key` must be the first statement, which rules out a cached connection.
    { useNewConnection: true },
    getDatabaseDirectory().uri,
  );
  try {
    await applyKey(connection, key);
    await connection.execAsync(CONNECTION_PRAGMAS);
    return connection;
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
}

/** Deletes the file, its journal and its key. The connection must be closed. */
export async function deleteDatabaseFile(): Promise<void> {
  await secureStorage.deleteItem(KEY_ITEM_NAME);
  deleteIfExists(getDatabaseDirectory());
}

function getDatabaseDirectory(): Directory {
  return new Directory(Paths.document, 'database');
}

async function getOrCreateKey(): Promise<string> {
  // Null means that the item is absent. A locked or failing keychain rejects instead.
  const storedKey = await secureStorage.getItem(KEY_ITEM_NAME);
  if (storedKey !== null) return storedKey;

  // A file without its key is unreadable. Deleting it first means that an interruption cannot
  // leave the old file paired with the new key.
  deleteIfExists(getDatabaseDirectory());
  const keyBytes = await getRandomBytesAsync(KEY_BYTE_COUNT);
  const key = Array.from(keyBytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  await secureStorage.setItem(KEY_ITEM_NAME, key);
  return key;
}

async function applyKey(connection: SQLiteDatabase, hexKey: string): Promise<void> {
  // The blob literal is a raw key, so SQLCipher skips key derivation at startup.
  await connection.execAsync(`PRAGMA key = "x'${hexKey}'"`);
  // Plain SQLite ignores `PRAGMA key` and would write unencrypted data.
  if ((await connection.getFirstAsync('PRAGMA cipher_version')) === null) {
    throw new Error('SQLCipher is not linked. Use a development build instead of Expo Go.');
  }
  // SQLCipher reports a wrong key only on the first read.
  await connection.getFirstAsync('SELECT count(*) FROM sqlite_master');
}
