import type { SQLiteDatabase } from 'expo-sqlite';

import { deleteDatabaseFile, openDatabaseFile } from './database-file';
import type { Database } from './device-services';
import { createSerialQueue } from './serial-queue';

// Concurrent first calls would otherwise each generate a key.
const enqueueTask = createSerialQueue();
let sharedConnection: SQLiteDatabase | null = null;

/** Every call shares one connection, since Android can remount the app in the same process. */
export function openDatabase(): Promise<Database> {
  return enqueueTask(async () => {
    sharedConnection ??= await openDatabaseFile();
    return wrapConnection(sharedConnection);
  });
}

export function deleteDatabase(): Promise<void> {
  return enqueueTask(async () => {
    const connection = sharedConnection;
    sharedConnection = null;
    await connection?.closeAsync();
    await deleteDatabaseFile();
  });
}

function wrapConnection(connection: SQLiteDatabase): Database {
  return {
    executeScript: (sql) => connection.execAsync(sql),
    runStatement: async (sql, parameters = []) => {
      await connection.runAsync(sql, parameters);
    },
    queryRows: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
    runTransaction: (task) => runTransaction(connection, task),
  };
}

async function runTransaction(
  connection: SQLiteDatabase,
  task: () => Promise<void>,
): Promise<void> {
  await connection.execAsync('BEGIN');
  try {
    await task();
    await connection.execAsync('COMMIT');
  } catch (error) {
    // SQLite can roll back by itself on a full disk. The unconditional ROLLBACK in
    // `withTransactionAsync` then fails and replaces `error`.
    if (await connection.isInTransactionAsync()) await connection.execAsync('ROLLBACK');
    throw error;
  }
}
