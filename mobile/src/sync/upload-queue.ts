import { isRefusal } from '@/api/errors';
import type { ErrorCode } from '@/api/schema';
import { uploadFile } from '@/api/upload';
import { findById, removeById } from '@/lib/collections';

import { applyFailures, buildEntry, deleteStoredFiles } from './outbox';
import { isPending, updateAndRebuildView, type UploadDraft, type UploadEntry } from './state';
import {
  deleteEntries,
  incrementAttempts,
  insertEntries,
  markEntriesFailed,
  readEntries,
} from './storage/queue-table';
import { guardStorage } from './storage/storage';
import { commitTransaction, type SyncContext } from './sync-context';

/** Copies the file out of the cache directory, which the system can clear, and queues it. */
export async function enqueueUpload(
  context: SyncContext,
  draft: UploadDraft,
  fileUri: string,
): Promise<void> {
  const entry = buildEntry(context, draft);
  try {
    await guardStorage('storeFile', () => context.services.fileStore.storeFile(fileUri, draft.id));
    await commitTransaction(context, (database) => insertEntries(database, 'uploads', [entry]));
  } catch (error) {
    // No entry references the copy, and a sign-out may already have deleted the other files.
    deleteStoredFiles(context, [entry]);
    throw error;
  }
  context.store.setState(({ uploads }) => ({ uploads: [...uploads, entry] }));
}

async function rejectUpload(context: SyncContext, id: string, code: ErrorCode): Promise<void> {
  const failures = [{ id, status: 'rejected', code } as const];
  await commitTransaction(context, (database) => markEntriesFailed(database, failures));
  context.store.setState(({ uploads }) => ({ uploads: applyFailures(uploads, failures) }));
}

/** Moves the entry to the outbox in one transaction, unless it was discarded during the upload. */
async function completeUpload(
  context: SyncContext,
  entry: UploadEntry,
  fileKey: string,
): Promise<void> {
  const outboxEntry = { ...entry, payload: { ...entry.payload, fileKey } };
  await commitTransaction(context, async (database) => {
    if (findById(await readEntries(database, 'uploads'), entry.id) === undefined) return;
    await deleteEntries(database, [entry.id]);
    await insertEntries(database, 'outbox', [outboxEntry]);
  });
  updateAndRebuildView(context.store, ({ uploads, outbox }) =>
    findById(uploads, entry.id)
      ? { uploads: removeById(uploads, entry.id), outbox: [...outbox, outboxEntry] }
      : {},
  );
}

/** Uploads the first pending file. Returns false when there is none. */
export async function uploadNextFile(context: SyncContext): Promise<boolean> {
  const { api, services, store } = context;
  const entry = store.getState().uploads.find(isPending);
  if (entry === undefined) return false;
  const fileName = entry.payload.id;
  if (!(await services.fileStore.hasStoredFile(fileName))) {
    await rejectUpload(context, entry.id, 'file_unavailable');
    return true;
  }
  try {
    const { fileKey } = await uploadFile(api, services, '/files', {
      fileName,
      fields: { uploadId: entry.id },
      onProgress: (fraction) => store.setState({ uploadProgress: { id: entry.id, fraction } }),
    });
    await completeUpload(context, entry, fileKey);
  } catch (error) {
    if (!isRefusal(error)) {
      await commitTransaction(context, (database) => incrementAttempts(database, [entry.id]));
      throw error;
    }
    await rejectUpload(context, entry.id, error.code);
  } finally {
    store.setState({ uploadProgress: null });
  }
  return true;
}
