import { Api, type Authorization } from '@/api/client';
import type { Mutation, TrainingSession } from '@/api/schema';
import type { DeviceServices, Unsubscribe } from '@/device/device-services';
import { removeById } from '@/lib/collections';

import type { NotifierFactory } from './notifier';
import { enqueueMutations } from './outbox';
import { RetryingTask, runBestEffort } from './retry';
import { openRevisionStream } from './revision-stream';
import { type SyncStore, updateAndRebuildView, type UploadDraft } from './state';
import type { Storage } from './storage/storage';
import type { SyncContext } from './sync-context';
import { syncOnce } from './sync-engine';
import { enqueueUpload, uploadNextFile } from './upload-queue';

const REVISION_DEBOUNCE_MS = 30;

interface MemberSessionOptions {
  services: DeviceServices;
  storage: Storage;
  store: SyncStore;
  authorization: Authorization;
  clientId: string;
  createNotifier: NotifierFactory;
}

/** One member's sign-in on this phone: it decides when to sync and upload. */
export class MemberSession implements SyncContext {
  readonly id: string;
  readonly services: DeviceServices;
  readonly storage: Storage;
  readonly store: SyncStore;
  readonly api: Api;
  readonly signal: AbortSignal;
  /** Identifies this phone in attendance marks. */
  readonly clientId: string;
  private readonly controller = new AbortController();
  private readonly syncTask: RetryingTask;
  private readonly uploadTask: RetryingTask;
  private subscriptions: Unsubscribe[] = [];
  private closeRevisionStream: Unsubscribe | undefined;
  private debounceTimeout: ReturnType<typeof setTimeout> | undefined;
  private announcedRevision = 0;
  private isForeground = true;

  constructor({
    services,
    storage,
    store,
    authorization,
    clientId,
    createNotifier,
  }: MemberSessionOptions) {
    this.id = services.generateUuid();
    this.services = services;
    this.storage = storage;
    this.store = store;
    this.clientId = clientId;
    this.api = new Api(services, authorization);
    this.signal = this.controller.signal;
    const notifier = createNotifier(this);
    this.syncTask = new RetryingTask(async () => {
      const previousRoster = store.getState().snapshot?.roster;
      if (await syncOnce(this, notifier)) void this.syncTask.requestRun();
      if (store.getState().snapshot?.roster !== previousRoster) this.reloadOlderSessions();
    }, this.signal);
    this.uploadTask = new RetryingTask(async () => {
      if (await uploadNextFile(this)) void this.syncNow();
    }, this.signal);
  }

  start(): void {
    const { lifecycle } = this.services;
    this.subscriptions = [
      lifecycle.subscribeToConnectivity(() => this.resumeSyncing()),
      lifecycle.subscribeToForeground((isForeground) => {
        this.isForeground = isForeground;
        if (isForeground) this.resumeSyncing();
        else this.closeRevisionStream?.();
      }),
    ];
    this.resumeSyncing();
  }

  stop(): void {
    this.controller.abort();
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.closeRevisionStream?.();
    clearTimeout(this.debounceTimeout);
    this.api.abortRequests();
  }

  /** Syncs without waiting for a scheduled retry. A failure is recorded in `syncFailure`. */
  syncNow(): Promise<void> {
    void this.uploadTask.requestRun();
    return this.syncTask.requestRun();
  }

  /** Tries once to send every queued file and mutation. */
  async flushQueues(): Promise<void> {
    await this.uploadTask.requestRun();
    await this.syncTask.requestRun();
  }

  /** Rejects with StorageError when the phone cannot store the mutations. */
  async submitMutations(
    mutations: readonly Mutation[],
    replacedIds?: readonly string[],
  ): Promise<void> {
    await enqueueMutations(this, mutations, replacedIds);
    this.syncTask.requestRunUnlessFailing();
  }

  /** Rejects with StorageError when the phone cannot store the file. */
  async submitUpload(draft: UploadDraft, fileUri: string): Promise<void> {
    await enqueueUpload(this, draft, fileUri);
    void this.syncNow();
  }

  /** Adds a session from before the cached window to the view. */
  async loadOlderSession(sessionId: string): Promise<TrainingSession> {
    const session = await this.api.sendRequest((client) =>
      client.GET('/sessions/{session_id}', { params: { path: { session_id: sessionId } } }),
    );
    updateAndRebuildView(this.store, ({ olderSessions }) => ({
      olderSessions: [...removeById(olderSessions, sessionId), session],
    }));
    return session;
  }

  /** Syncs shortly, unless the snapshot has reached `revision` by then. */
  announceRevision(revision: number): void {
    this.announcedRevision = Math.max(this.announcedRevision, revision);
    this.debounceTimeout ??= setTimeout(
      () => void this.syncToAnnouncedRevision(),
      REVISION_DEBOUNCE_MS,
    );
  }

  /** A full sync response omits the changes to sessions from before the cached window. */
  private reloadOlderSessions(): void {
    for (const { id } of this.store.getState().olderSessions)
      runBestEffort(this.loadOlderSession(id));
  }

  private async syncToAnnouncedRevision(): Promise<void> {
    await this.syncTask.waitUntilIdle();
    const { snapshot, syncFailure } = this.store.getState();
    const isBehind = this.announcedRevision > (snapshot?.cursor.revision ?? 0);
    this.debounceTimeout = undefined;
    this.announcedRevision = 0;
    if (isBehind || syncFailure === 'network') await this.syncNow();
  }

  private resumeSyncing(): void {
    void this.syncNow();
    if (!this.isForeground) return;
    this.closeRevisionStream?.();
    this.closeRevisionStream = openRevisionStream(this.api, {
      onRevision: (revision) => this.announceRevision(revision),
      onDisconnect: () => void this.syncNow(),
    });
  }
}
