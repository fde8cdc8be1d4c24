import { createStore } from 'zustand/vanilla';

import type { ErrorCode, SignInResponse } from '@/api/schema';
import type { DeviceServices } from '@/device/device-services';
import { createSerialQueue } from '@/device/serial-queue';

import { MemberSession } from './member-session';
import type { NotifierFactory } from './notifier';
import { runBestEffort } from './retry';
import { createSyncStore } from './state';
import { clearRevision, loadCache } from './storage/cache-table';
import { readCredentials, writeCredentials } from './storage/credentials';
import { migrateDatabase } from './storage/migrations';
import { countEntries, readEntries } from './storage/queue-table';
import {
  DEFAULT_PREFERENCES,
  type Preferences,
  readSetting,
  writeSetting,
} from './storage/settings-table';
import { Storage } from './storage/storage';
import { deleteLocalData, type TeardownScope } from './teardown';

export interface RuntimeState {
  preferences: Preferences;
  /** Null while signed out. */
  memberSession: MemberSession | null;
  credentials: SignInResponse | null;
  /** The member whom the stored data belongs to, who is preferred at the next sign-in. */
  ownerMemberId: string | null;
  /** The code of the 401 response that ended the last sign-in. */
  signOutCode: ErrorCode | null;
}

const TEARDOWN_SCOPE_BY_CODE: Partial<Record<ErrorCode, TeardownScope>> = {
  token_revoked: 'cache',
  member_deactivated: 'everything',
};

/** Signs members in and out, and holds the phone's preferences. */
export class AppRuntime {
  readonly store = createStore<RuntimeState>(() => ({
    preferences: DEFAULT_PREFERENCES,
    memberSession: null,
    credentials: null,
    ownerMemberId: null,
    signOutCode: null,
  }));
  private readonly services: DeviceServices;
  private readonly storage: Storage;
  private readonly clientId: string;
  private readonly createNotifier: NotifierFactory;
  // Concurrent sign-ins would leave a session running that no sign-out stops.
  private readonly enqueueSignIn = createSerialQueue();

  private constructor(
    services: DeviceServices,
    storage: Storage,
    clientId: string,
    createNotifier: NotifierFactory,
  ) {
    this.services = services;
    this.storage = storage;
    this.clientId = clientId;
    this.createNotifier = createNotifier;
  }

  /** Opens the database and resumes the stored sign-in, without waiting for the network. */
  static async launch(
    services: DeviceServices,
    createNotifier: NotifierFactory,
  ): Promise<AppRuntime> {
    const database = await services.openDatabase();
    await migrateDatabase(database);
    const storedClientId = await readSetting(database, 'clientId');
    const clientId = storedClientId ?? services.generateUuid();
    if (storedClientId === null) await writeSetting(database, 'clientId', clientId);
    const preferences = { ...DEFAULT_PREFERENCES, ...(await readSetting(database, 'preferences')) };
    const ownerMemberId = await readSetting(database, 'ownerMemberId');
    // The keychain can outlive a reinstall or a failed deletion, so the database must agree.
    const isSignedIn = await readSetting(database, 'isSignedIn');
    const credentials = isSignedIn ? await readCredentials(services.secureStorage) : null;

    const runtime = new AppRuntime(services, new Storage(database), clientId, createNotifier);
    runtime.store.setState({ preferences, ownerMemberId });
    if (credentials?.memberId === ownerMemberId) {
      await runtime.startMemberSession(credentials);
    } else if (isSignedIn) {
      // A teardown deleted the credentials, but its transaction did not commit.
      await runtime.signOut('cache');
    } else {
      // Loading deletes the expired health records of a sign-in whose token expired.
      await loadCache(database);
    }
    return runtime;
  }

  /** Returns how many unsent changes a sign-out, or a sign-in as another member, would delete. */
  countUnsentChanges(): Promise<number> {
    return this.storage.runQuery(countEntries);
  }

  /** Resumes the queues of the same member. Another member's data is deleted first. */
  signIn(credentials: SignInResponse): Promise<void> {
    return this.enqueueSignIn(async () => {
      const { memberSession, ownerMemberId } = this.store.getState();
      if (memberSession !== null || ownerMemberId !== credentials.memberId) {
        await this.signOut(ownerMemberId === credentials.memberId ? 'credentials' : 'everything');
      }
      await this.storage.runTransaction(async (database) => {
        await writeSetting(database, 'ownerMemberId', credentials.memberId);
        await writeSetting(database, 'isSignedIn', true);
        await clearRevision(database);
      });
      this.store.setState({ ownerMemberId: credentials.memberId });
      await writeCredentials(this.services.secureStorage, credentials);
      await this.startMemberSession(credentials);
    });
  }

  /** Works offline too. The server invalidates the token if it can be reached. */
  async signOut(scope: TeardownScope = 'everything'): Promise<void> {
    const api = this.store.getState().memberSession?.api;
    const teardown = this.endMemberSession(scope, null);
    if (api !== undefined) runBestEffort(api.sendRequest((client) => client.POST('/auth/logout')));
    await teardown;
  }

  /** Ends the sign-in as the server's 401 `code` requires. */
  handleUnauthorized(code: ErrorCode): Promise<void> {
    return this.endMemberSession(TEARDOWN_SCOPE_BY_CODE[code] ?? 'credentials', code);
  }

  async updateCredentials(changes: Partial<SignInResponse>): Promise<void> {
    const previous = this.store.getState().credentials;
    if (previous === null) return;
    const credentials = { ...previous, ...changes };
    this.store.setState({ credentials });
    await writeCredentials(this.services.secureStorage, credentials);
  }

  async updatePreferences(changes: Partial<Preferences>): Promise<void> {
    const preferences = { ...this.store.getState().preferences, ...changes };
    await this.storage.runTransaction((database) =>
      writeSetting(database, 'preferences', preferences),
    );
    this.store.setState({ preferences });
  }

  private async startMemberSession(credentials: SignInResponse): Promise<void> {
    const storedState = await this.storage.runQuery(async (database) => ({
      ...(await loadCache(database)),
      outbox: await readEntries(database, 'outbox'),
      uploads: await readEntries(database, 'uploads'),
    }));
    const memberSession: MemberSession = new MemberSession({
      services: this.services,
      storage: this.storage,
      store: createSyncStore(credentials.memberId, storedState),
      clientId: this.clientId,
      createNotifier: this.createNotifier,
      authorization: {
        token: credentials.token,
        onTokenRenewed: (token) => {
          if (!memberSession.signal.aborted) runBestEffort(this.updateCredentials({ token }));
        },
        onUnauthorized: (code) => {
          if (!memberSession.signal.aborted) runBestEffort(this.handleUnauthorized(code));
        },
      },
    });
    this.store.setState({ memberSession, credentials, signOutCode: null });
    memberSession.start();
  }

  private endMemberSession(scope: TeardownScope, signOutCode: ErrorCode | null): Promise<void> {
    this.store.getState().memberSession?.stop();
    this.store.setState({ memberSession: null, credentials: null, signOutCode });
    return deleteLocalData(this.services, this.storage, scope);
  }
}
