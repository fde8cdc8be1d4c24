import { Paths } from 'expo-file-system';
import { getItemAsync } from 'expo-secure-store';
import { openDatabaseAsync } from 'expo-sqlite';

import { deleteDatabase, openDatabase } from '@/device/database';

import { clearFileSystem, createFile } from './file-system-support';

const STORED_KEY = 'cd'.repeat(32);

const mockKeychain = new Map();
let mockConnection;

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(async () => mockConnection) }));
jest.mock('expo-crypto', () => ({
  getRandomBytesAsync: async (byteCount) => new Uint8Array(byteCount).fill(0x0a),
}));
jest.mock('expo-secure-store', () => ({
  getItemAsync: jest.fn(async (key) => mockKeychain.get(key) ?? null),
  setItemAsync: async (key, value) => mockKeychain.set(key, value),
  deleteItemAsync: async (key) => mockKeychain.delete(key),
}));

beforeEach(async () => {
  await deleteDatabase();
  clearFileSystem();
  jest.clearAllMocks();
  mockConnection = {
    execAsync: jest.fn(),
    runAsync: jest.fn(),
    getAllAsync: jest.fn(),
    getFirstAsync: jest.fn().mockResolvedValue({}),
    isInTransactionAsync: jest.fn().mockResolvedValue(true),
    closeAsync: jest.fn(),
  };
});

function createDatabaseFile({ key }) {
  if (key !== null) mockKeychain.set('database-key', key);
  return createFile(Paths.document, 'database/ruckcall.db');
}

function getExecutedSql() {
  return mockConnection.execAsync.mock.calls.map(([sql]) => sql);
}

describe('openDatabase', () => {
  it('stores a random 256-bit key on first use', async () => {
    await openDatabase();

    expect(mockKeychain.get('database-key')).toBe('0a'.repeat(32));
  });

  it('applies the stored key in the first statement', async () => {
    createDatabaseFile({ key: STORED_KEY });

    await openDatabase();

    expect(getExecutedSql()[0]).toBe(`PRAGMA key = "x'${STORED_KEY}'"`);
  });

  it.each(['synchronous = EXTRA', 'fullfsync = ON', 'secure_delete = ON'])(
    'sets PRAGMA %s',
    async (pragma) => {
      await openDatabase();

      expect(getExecutedSql().join()).toContain(`PRAGMA ${pragma}`);
    },
  );

  it('deletes a file whose key is missing', async () => {
    const file = createDatabaseFile({ key: null });

    await openDatabase();

    expect(file.exists).toBe(false);
  });

  it.each([
    ['reading the keychain', () => getItemAsync],
    ['opening the file', () => openDatabaseAsync],
    ['decrypting the file', () => mockConnection.getFirstAsync],
  ])('rejects and keeps the file when %s fails', async (_step, getNativeFunction) => {
    const file = createDatabaseFile({ key: STORED_KEY });
    getNativeFunction().mockRejectedValueOnce(new Error('Native failure'));

    await expect(openDatabase()).rejects.toThrow('Native failure');

    expect(file.exists).toBe(true);
  });

  it('rejects when SQLCipher is not linked', async () => {
    mockConnection.getFirstAsync.mockResolvedValue(null);

    await expect(openDatabase()).rejects.toThrow('SQLCipher is not linked');
  });

  it('closes a connection that it fails to configure', async () => {
    mockConnection.execAsync.mockRejectedValueOnce(new Error('disk I/O error'));

    await expect(openDatabase()).rejects.toThrow('disk I/O error');

    expect(mockConnection.closeAsync).toHaveBeenCalledTimes(1);
  });

  it('can be retried after a failure', async () => {
    jest.mocked(openDatabaseAsync).mockRejectedValueOnce(new Error('disk I/O error'));

    const results = await Promise.allSettled([openDatabase(), openDatabase()]);

    expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
  });

  it('opens one connection for concurrent calls', async () => {
    await Promise.all([openDatabase(), openDatabase()]);

    expect(openDatabaseAsync).toHaveBeenCalledTimes(1);
  });
});

describe('deleteDatabase', () => {
  it('deletes the file and its key', async () => {
    const file = createDatabaseFile({ key: STORED_KEY });

    await deleteDatabase();

    expect(file.exists).toBe(false);
    expect(mockKeychain.size).toBe(0);
  });

  it('closes the open connection', async () => {
    await openDatabase();

    await deleteDatabase();

    expect(mockConnection.closeAsync).toHaveBeenCalledTimes(1);
  });
});

describe('Database', () => {
  let database;

  beforeEach(async () => {
    database = await openDatabase();
    mockConnection.execAsync.mockClear();
  });

  it.each([
    ['runStatement', 'runAsync'],
    ['queryRows', 'getAllAsync'],
  ])('binds the parameters of %s', async (method, nativeMethod) => {
    await database[method]('SELECT ?, ?', [1, null]);

    expect(mockConnection[nativeMethod]).toHaveBeenCalledWith('SELECT ?, ?', [1, null]);
  });

  it('commits when the task resolves', async () => {
    await database.runTransaction(() => database.executeScript('DELETE FROM outbox'));

    expect(getExecutedSql()).toEqual(['BEGIN', 'DELETE FROM outbox', 'COMMIT']);
  });

  it('rolls back and rethrows when the task rejects', async () => {
    const error = new Error('constraint failed');

    await expect(database.runTransaction(() => Promise.reject(error))).rejects.toBe(error);

    expect(getExecutedSql()).toEqual(['BEGIN', 'ROLLBACK']);
  });

  it('skips ROLLBACK when SQLite has already rolled back', async () => {
    const error = new Error('database or disk is full');
    mockConnection.isInTransactionAsync.mockResolvedValue(false);

    await expect(database.runTransaction(() => Promise.reject(error))).rejects.toBe(error);

    expect(getExecutedSql()).toEqual(['BEGIN']);
  });
});
