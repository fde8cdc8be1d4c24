import { millisecondsInDay } from 'date-fns/constants';

import type { Roster, Tour, TrainingSession } from '@/api/schema';
import type { Database } from '@/device/device-services';
import {
  type BoardNotices,
  type Cursor,
  EMPTY_BOARD_NOTICES,
  type Snapshot,
  type StoredState,
} from '@/sync/state';

const HEALTH_RECORD_LIFETIME_MS = 30 * millisecondsInDay;

type Cache = Pick<StoredState, 'snapshot' | 'boardNotices'>;

/** The value of a row, by the part of its key before the colon. */
interface ValueByKind {
  cursor: Cursor;
  roster: Roster;
  session: TrainingSession;
  tour: Tour;
  boardNotices: BoardNotices;
}

interface CacheRow {
  key: string;
  value: string;
}

function writeRow(database: Database, key: string, value: unknown): Promise<void> {
  return database.runStatement('INSERT OR REPLACE INTO cache VALUES (?, ?)', [
    key,
    JSON.stringify(value),
  ]);
}

function splitIntoRows(snapshot: Snapshot | null): Map<string, unknown> {
  if (snapshot === null) return new Map();
  return new Map<string, unknown>([
    ['cursor', snapshot.cursor],
    ['roster', snapshot.roster],
    ...snapshot.trainingSessions.map((session) => [`session:${session.id}`, session] as const),
    ...snapshot.tours.map((tour) => [`tour:${tour.id}`, tour] as const),
  ]);
}

/** Writes the aggregates of `next` that are not the same objects in `previous`. */
export async function writeSnapshot(
  database: Database,
  previous: Snapshot | null,
  next: Snapshot,
): Promise<void> {
  const previousRows = splitIntoRows(previous);
  const nextRows = splitIntoRows(next);
  for (const key of previousRows.keys()) {
    if (!nextRows.has(key)) await database.runStatement('DELETE FROM cache WHERE key = ?', [key]);
  }
  for (const [key, value] of nextRows) {
    if (previousRows.get(key) !== value) await writeRow(database, key, value);
  }
}

export function writeBoardNotices(database: Database, boardNotices: BoardNotices): Promise<void> {
  return writeRow(database, 'boardNotices', boardNotices);
}

/** Makes the next sync a full one. */
export function clearRevision(database: Database): Promise<void> {
  return database.runStatement(
    `UPDATE cache SET value = json_set(value, '$.revision', NULL) WHERE key = 'cursor'`,
  );
}

export function deleteCache(database: Database): Promise<void> {
  return database.runStatement('DELETE FROM cache');
}

function parseRows(rows: readonly CacheRow[]): Cache {
  const parseValues = <Kind extends keyof ValueByKind>(kind: Kind): ValueByKind[Kind][] =>
    rows
      .filter((row) => row.key.split(':')[0] === kind)
      .map((row) => JSON.parse(row.value) as ValueByKind[Kind]);
  const [cursor] = parseValues('cursor');
  const [roster] = parseValues('roster');
  if (!cursor || !roster) throw new Error('cache has no cursor or roster row');
  return {
    snapshot: {
      cursor,
      roster,
      trainingSessions: parseValues('session'),
      tours: parseValues('tour'),
    },
    boardNotices: { ...EMPTY_BOARD_NOTICES, ...parseValues('boardNotices')[0] },
  };
}

/** Returns `snapshot` itself, or a copy without health records after 30 days with no sync. */
export function expireHealthRecords(snapshot: Snapshot): Snapshot {
  const { cursor, roster } = snapshot;
  if (cursor.areHealthRecordsExpired || Date.now() - cursor.syncedAtMs < HEALTH_RECORD_LIFETIME_MS)
    return snapshot;
  return {
    ...snapshot,
    roster: { ...roster, healthRecords: [] },
    cursor: { ...cursor, revision: null, areHealthRecordsExpired: true },
  };
}

/** Deletes expired health records. An unreadable cache is deleted, so that it is fetched again. */
export async function loadCache(database: Database): Promise<Cache> {
  let cache: Cache;
  try {
    cache = parseRows(
      await database.queryRows<CacheRow>('SELECT key, value FROM cache ORDER BY key'),
    );
  } catch {
    await deleteCache(database);
    return { snapshot: null, boardNotices: EMPTY_BOARD_NOTICES };
  }
  const snapshot = cache.snapshot && expireHealthRecords(cache.snapshot);
  if (snapshot !== null && snapshot !== cache.snapshot) {
    await database.runTransaction(() => writeSnapshot(database, cache.snapshot, snapshot));
  }
  return { ...cache, snapshot };
}
