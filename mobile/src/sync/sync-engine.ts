import { isRefusal, NetworkError } from '@/api/errors';
import type { OutboxResult, SyncResponse } from '@/api/schema';
import { removeById } from '@/lib/collections';

import { collectMoveNotices } from './board-notices';
import type { RoundTrip } from './clock';
import { type Notifier, notifyNewSessions } from './notifier';
import { applyFailures, deleteStoredFiles } from './outbox';
import { runBestEffort } from './retry';
import { mergeOlderSessions, mergeSyncResponse } from './snapshot';
import { isPending, type OutboxEntry, type SyncState, updateAndRebuildView } from './state';
import { expireHealthRecords, writeSnapshot } from './storage/cache-table';
import {
  deleteEntries,
  incrementAttempts,
  markEntriesFailed,
  readPendingEntries,
} from './storage/queue-table';
import { StorageError } from './storage/storage';
import { commitTransaction, type SyncContext } from './sync-context';

const MAX_BATCH_SIZE = 50;
// Keeps a batch of long series under the server's limit of 1 MiB per request.
const MAX_BATCH_CHARACTERS = 250_000;

interface Exchange {
  results: OutboxResult[];
  /** Null when the server refused the whole request. */
  syncResponse: SyncResponse | null;
}

async function readBatch({ storage }: SyncContext): Promise<OutboxEntry[]> {
  const entries = await storage.runQuery((database) =>
    readPendingEntries(database, 'outbox', MAX_BATCH_SIZE),
  );
  let characterCount = 0;
  return entries.filter((entry, index) => {
    characterCount += JSON.stringify(entry.payload).length;
    return index === 0 || characterCount <= MAX_BATCH_CHARACTERS;
  });
}

async function sendBatch(context: SyncContext, batch: readonly OutboxEntry[]): Promise<Exchange> {
  const { api, store } = context;
  const since = store.getState().snapshot?.cursor.revision ?? undefined;
  if (batch.length === 0) {
    const syncResponse = await api.sendRequest((client) =>
      client.GET('/sync', { params: { query: { since } } }),
    );
    return { results: [], syncResponse };
  }
  const items = batch.map(({ id, createdAt, payload }) => ({ id, createdAt, payload }));
  try {
    return await api.sendRequest((client) => client.POST('/outbox', { body: { since, items } }));
  } catch (error) {
    if (isRefusal(error)) {
      return {
        results: items.map(({ id }) => ({ id, status: 'rejected', code: error.code })),
        syncResponse: null,
      };
    }
    await commitTransaction(context, (database) =>
      incrementAttempts(
        database,
        items.map((item) => item.id),
      ),
    );
    throw error;
  }
}

/** Stores the response and the results in one transaction, then updates the store. */
async function storeExchange(
  context: SyncContext,
  { results, syncResponse }: Exchange,
  roundTrip: RoundTrip,
): Promise<void> {
  const previous = context.store.getState();
  const snapshot = syncResponse
    ? mergeSyncResponse(previous.snapshot, syncResponse, roundTrip)
    : previous.snapshot;
  const appliedIds = results
    .filter((result) => result.status === 'applied')
    .map((result) => result.id);
  const failures = results.flatMap(({ id, status, code }) =>
    status === 'applied' ? [] : [{ id, status, code }],
  );

  await commitTransaction(context, async (database) => {
    if (snapshot !== null) await writeSnapshot(database, previous.snapshot, snapshot);
    await deleteEntries(database, appliedIds);
    await markEntriesFailed(database, failures);
  });
  updateAndRebuildView(context.store, (state) => ({
    snapshot,
    olderSessions: syncResponse
      ? mergeOlderSessions(state.olderSessions, syncResponse, state.memberId)
      : state.olderSessions,
    outbox: applyFailures(removeById(state.outbox, ...appliedIds), failures),
    syncFailure: null,
  }));
  deleteStoredFiles(
    context,
    previous.outbox.filter((entry) => appliedIds.includes(entry.id)),
  );
}

async function deleteExpiredHealthRecords(context: SyncContext): Promise<void> {
  const previous = context.store.getState().snapshot;
  const snapshot = previous && expireHealthRecords(previous);
  if (snapshot === null || snapshot === previous) return;
  await commitTransaction(context, (database) => writeSnapshot(database, previous, snapshot));
  updateAndRebuildView(context.store, () => ({ snapshot }));
}

function needsFullSync({ snapshot }: SyncState): boolean {
  return (snapshot?.cursor.revision ?? null) === null;
}

function classifyFailure(error: unknown): SyncState['syncFailure'] {
  if (error instanceof StorageError) return 'storage';
  return error instanceof NetworkError ? 'network' : 'server';
}

/** Makes one request: the next batch if there is one, else a read. Returns whether work remains. */
export async function syncOnce(context: SyncContext, notifier: Notifier): Promise<boolean> {
  const { store, signal } = context;
  try {
    await deleteExpiredHealthRecords(context);
    const batch = await readBatch(context);
    const sentAtMs = Date.now();
    const exchange = await sendBatch(context, batch);
    const previous = store.getState();
    await storeExchange(context, exchange, { sentAtMs, receivedAtMs: Date.now() });
    if (exchange.syncResponse !== null && !signal.aborted) {
      collectMoveNotices(context, previous, exchange.syncResponse);
      runBestEffort(notifyNewSessions(notifier, previous, exchange.syncResponse));
      // Repeating the request at once would return the same response.
      if (needsFullSync(previous) && needsFullSync(store.getState())) {
        throw new Error('the full sync response lacks an aggregate that its id lists name');
      }
    }
  } catch (error) {
    store.setState({ syncFailure: classifyFailure(error) });
    throw error;
  }
  return needsFullSync(store.getState()) || store.getState().outbox.some(isPending);
}
