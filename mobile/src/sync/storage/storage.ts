import type { Database } from '@/device/device-services';
import { createSerialQueue } from '@/device/serial-queue';

/** The phone's storage could not be read or written. */
export class StorageError extends Error {
  override name = 'StorageError';
}

/** Runs `task`, and rethrows its failure as a StorageError that names `operation`. */
export async function guardStorage<Result>(
  operation: string,
  task: () => Promise<Result>,
): Promise<Result> {
  try {
    return await task();
  } catch (error) {
    throw new StorageError(`${operation} failed`, { cause: error });
  }
}

/** Runs database tasks one at a time, in call order, so that none interleaves with a transaction. */
export class Storage {
  private readonly database: Database;
  private readonly enqueueTask = createSerialQueue();

  constructor(database: Database) {
    this.database = database;
  }

  runQuery<Result>(task: (database: Database) => Promise<Result>): Promise<Result> {
    return this.enqueueTask(() => guardStorage('SQLite task', () => task(this.database)));
  }

  runTransaction(task: (database: Database) => Promise<void>): Promise<void> {
    return this.runQuery((database) => database.runTransaction(() => task(database)));
  }
}
