import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

import type { Database } from '@/device/device-services';

import { createSqlJsDatabase } from '../../stand-ins/sql-js-database';
import { deleteByPrefix, readBytes, writeBytes } from './blob-storage';

const DATABASE_KEY = 'database';

export async function openDatabase(): Promise<Database> {
  const [sqlJs, bytes] = await Promise.all([
    initSqlJs({ locateFile: () => wasmUrl }),
    readBytes(DATABASE_KEY),
  ]);
  const connection = new sqlJs.Database(bytes);
  return createSqlJsDatabase(connection, () => writeBytes(DATABASE_KEY, connection.export()));
}

export function deleteDatabase(): Promise<void> {
  return deleteByPrefix(DATABASE_KEY);
}
