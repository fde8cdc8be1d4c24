import type { Mutation } from '@/api/schema';
import type { Database } from '@/device/device-services';
import type { TeamNameById } from '@/lib/teams/conflicts';
import type { QueueEntry, UploadDraft } from '@/sync/state';

interface PayloadByQueue {
  outbox: Mutation;
  uploads: UploadDraft;
}
type QueueName = keyof PayloadByQueue;
type Entry<Queue extends QueueName> = QueueEntry<PayloadByQueue[Queue]>;
type EntryRow = Omit<QueueEntry<string>, 'teamNameById'> & { teamNames: string };

export type EntryFailure = Pick<QueueEntry<unknown>, 'id' | 'status' | 'code'>;

const SELECT_ENTRIES = `
  SELECT id, created_at AS createdAt, payload, team_names AS teamNames, status, code
  FROM queue_entry WHERE queue = ?`;
const ID_IN_LIST = 'id IN (SELECT value FROM json_each(?))';

function parseRow<Queue extends QueueName>({ payload, teamNames, ...row }: EntryRow): Entry<Queue> {
  return {
    ...row,
    payload: JSON.parse(payload) as PayloadByQueue[Queue],
    teamNameById: JSON.parse(teamNames) as TeamNameById,
  };
}

export async function readEntries<Queue extends QueueName>(
  database: Database,
  queue: Queue,
): Promise<Entry<Queue>[]> {
  const rows = await database.queryRows<EntryRow>(`${SELECT_ENTRIES} ORDER BY sequence`, [queue]);
  return rows.map(parseRow<Queue>);
}

export async function readPendingEntries<Queue extends QueueName>(
  database: Database,
  queue: Queue,
  limit: number,
): Promise<Entry<Queue>[]> {
  const sql = `${SELECT_ENTRIES} AND status = 'pending' ORDER BY sequence LIMIT ?`;
  const rows = await database.queryRows<EntryRow>(sql, [queue, limit]);
  return rows.map(parseRow<Queue>);
}

export async function countEntries(database: Database): Promise<number> {
  const [row] = await database.queryRows<{ count: number }>(
    'SELECT count(*) AS count FROM queue_entry',
  );
  return row?.count ?? 0;
}

export async function insertEntries<Queue extends QueueName>(
  database: Database,
  queue: Queue,
  entries: readonly Entry<Queue>[],
): Promise<void> {
  for (const { id, createdAt, payload, teamNameById } of entries) {
    await database.runStatement(
      'INSERT INTO queue_entry (queue, id, created_at, payload, team_names) VALUES (?, ?, ?, ?, ?)',
      [queue, id, createdAt, JSON.stringify(payload), JSON.stringify(teamNameById)],
    );
  }
}

export async function markEntriesFailed(
  database: Database,
  failures: readonly EntryFailure[],
): Promise<void> {
  for (const { id, status, code } of failures) {
    await database.runStatement('UPDATE queue_entry SET status = ?, code = ? WHERE id = ?', [
      status,
      code,
      id,
    ]);
  }
}

export function incrementAttempts(database: Database, ids: readonly string[]): Promise<void> {
  return database.runStatement(
    `UPDATE queue_entry SET attempts = attempts + 1 WHERE ${ID_IN_LIST}`,
    [JSON.stringify(ids)],
  );
}

export function deleteEntries(database: Database, ids: readonly string[]): Promise<void> {
  return database.runStatement(`DELETE FROM queue_entry WHERE ${ID_IN_LIST}`, [
    JSON.stringify(ids),
  ]);
}

export function deleteAllEntries(database: Database): Promise<void> {
  return database.runStatement('DELETE FROM queue_entry');
}
