import type { Mutation } from '@/api/schema';
import type { DeviceServices } from '@/device/device-services';
import { findById, removeById } from '@/lib/collections';
import { isTeamMutation } from '@/lib/teams/assignments';
import type { TeamNameById } from '@/lib/teams/conflicts';

import { createTimestamp } from './clock';
import { runBestEffort } from './retry';
import {
  applyEntries,
  type DivisionData,
  type OutboxEntry,
  type QueueEntry,
  updateAndRebuildView,
  type UploadEntry,
} from './state';
import { deleteEntries, type EntryFailure, insertEntries } from './storage/queue-table';
import { commitTransaction, type SyncContext } from './sync-context';

export interface OutboxContext extends Pick<SyncContext, 'store' | 'storage' | 'signal'> {
  services: Pick<DeviceServices, 'generateUuid'>;
}

export function buildEntry<Payload>(
  { services, store }: OutboxContext,
  payload: Payload,
): QueueEntry<Payload> {
  return {
    id: services.generateUuid(),
    createdAt: createTimestamp(store),
    payload,
    teamNameById: {},
    status: 'pending',
    code: null,
  };
}

function getTeamNames(view: DivisionData | null, mutation: Mutation): TeamNameById {
  if (view === null || !isTeamMutation(mutation)) return {};
  const teams = findById(view.trainingSessions, mutation.sessionId)?.teams ?? [];
  return Object.fromEntries(teams.map((team) => [team.id, team.name]));
}

/**
 * Shows `mutations` at once, then stores them and deletes `replacedIds` in one transaction. If that
 * fails, they are taken out of the view again and the promise rejects.
 */
export async function enqueueMutations(
  context: OutboxContext,
  mutations: readonly Mutation[],
  replacedIds: readonly string[] = [],
): Promise<void> {
  const { store } = context;
  const { view, outbox, memberId } = store.getState();
  const entries = mutations.map((mutation) => ({
    ...buildEntry(context, mutation),
    teamNameById: getTeamNames(view, mutation),
  }));
  const replacedEntries = outbox.filter((entry) => replacedIds.includes(entry.id));
  store.setState({
    outbox: [...removeById(outbox, ...replacedIds), ...entries],
    view: view && applyEntries(view, entries, memberId),
  });
  try {
    await commitTransaction(context, async (database) => {
      await insertEntries(database, 'outbox', entries);
      if (replacedIds.length > 0) await deleteEntries(database, replacedIds);
    });
  } catch (error) {
    const entryIds = entries.map((entry) => entry.id);
    updateAndRebuildView(store, (state) => ({
      outbox: [...replacedEntries, ...removeById(state.outbox, ...entryIds)],
    }));
    throw error;
  }
}

/** Deletes failed outbox entries and queued uploads, with their stored files. */
export async function discardEntries(context: SyncContext, ids: readonly string[]): Promise<void> {
  const { outbox, uploads } = context.store.getState();
  await commitTransaction(context, (database) => deleteEntries(database, ids));
  updateAndRebuildView(context.store, (state) => ({
    outbox: removeById(state.outbox, ...ids),
    uploads: removeById(state.uploads, ...ids),
  }));
  deleteStoredFiles(
    context,
    [...outbox, ...uploads].filter((entry) => ids.includes(entry.id)),
  );
}

export function deleteStoredFiles(
  { services }: SyncContext,
  entries: readonly (OutboxEntry | UploadEntry)[],
): void {
  for (const { payload } of entries) {
    if (payload.kind === 'create_receipt' || payload.kind === 'set_travel_document') {
      runBestEffort(services.fileStore.deleteStoredFile(payload.id));
    }
  }
}

export function applyFailures<Entry extends QueueEntry<unknown>>(
  entries: readonly Entry[],
  failures: readonly EntryFailure[],
): Entry[] {
  return entries.map((entry) => {
    const failure = findById(failures, entry.id);
    return failure === undefined ? entry : { ...entry, ...failure };
  });
}
