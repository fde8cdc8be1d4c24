import { StorageError } from '@/sync/storage/storage';
import { buildErrorResponse } from '@dev/stand-ins/in-memory-api';
import { ALLERGY, buildTeam } from '@tests/support/division';
import { advanceTime, getMarks, startApi, startPhone } from '@tests/support/test-phone';

const TEAMS = [buildTeam('blue', ['ada', 'ben'])];

let api;
let phone;

beforeEach(async () => {
  api = startApi({ session: { teams: TEAMS } });
  phone = await startPhone(api, 'coach');
});

async function queueMarkAndReceipt() {
  api.isOffline = true;
  await phone.markPlayers(['ada']);
  await phone.submitReceipt();
  api.isOffline = false;
}

async function receiveUnauthorized(code) {
  phone.handlerByPath.set('*', () => buildErrorResponse(401, code));
  await advanceTime(15_000);
  phone.handlerByPath.clear();
}

describe('a token that expired overnight', () => {
  beforeEach(async () => {
    api.memberIdByToken.clear();
    api.isOffline = true;
    await phone.launchApp();
  });

  it('opens the cached teams and queues marks with no signal', async () => {
    await phone.markPlayers(['ada']);

    expect(phone.state.view.trainingSessions[0].teams).toEqual(TEAMS);
    expect(await phone.readQueueRows()).toHaveLength(1);
  });

  it('requests a sign-in after the first real 401', async () => {
    api.isOffline = false;

    await advanceTime(1000);

    expect(phone.runtime.store.getState()).toMatchObject({
      memberSession: null,
      signOutCode: 'token_expired',
    });
  });
});

describe('a 401 response with changes queued', () => {
  beforeEach(queueMarkAndReceipt);

  it.each([
    { code: 'token_expired', hasCache: true, entryCount: 2, fileCount: 1 },
    { code: 'token_revoked', hasCache: false, entryCount: 2, fileCount: 1 },
    { code: 'member_deactivated', hasCache: false, entryCount: 0, fileCount: 0 },
  ])(
    '$code leaves $entryCount entries and hasCache $hasCache',
    async ({ code, hasCache, entryCount, fileCount }) => {
      await receiveUnauthorized(code);

      expect(phone.runtime.store.getState().signOutCode).toBe(code);
      expect(phone.device.secureItems.size).toBe(0);
      expect((await phone.readCacheText()) !== '').toBe(hasCache);
      expect(await phone.runtime.countUnsentChanges()).toBe(entryCount);
      expect(phone.device.storedFiles.size).toBe(fileCount);
    },
  );

  it('deletes downloaded files after token_revoked', async () => {
    phone.device.cachedFiles.set('cache/passport.pdf', 'document content');

    await receiveUnauthorized('token_revoked');

    expect(phone.device.cachedFiles.size).toBe(0);
  });

  it('pauses the queues, also after a restart', async () => {
    await receiveUnauthorized('token_expired');
    phone.requests = [];

    await advanceTime(60_000);
    await phone.launchApp();

    expect(phone.requests).toEqual([]);
  });

  it.each(['token_expired', 'token_revoked'])(
    'sends them when the same coach signs in after %s',
    async (code) => {
      await receiveUnauthorized(code);
      await phone.launchApp();

      await phone.signIn('coach');

      expect(getMarks(api.division.data)).toEqual({ ada: 'arrived' });
      expect(api.division.data.tours[0].receipts).toHaveLength(1);
    },
  );

  it("deletes them and the cache at another member's sign-in", async () => {
    await receiveUnauthorized('token_expired');
    api.isOffline = true;

    await phone.signIn('family');

    expect(phone.state).toMatchObject({ view: null, outbox: [], uploads: [] });
    expect(await phone.readCacheText()).toBe('');
    expect(phone.device.storedFiles.size).toBe(0);
  });
});

describe('signing out', () => {
  it('can send the queued files and mutations first', async () => {
    await queueMarkAndReceipt();

    await phone.memberSession.flushQueues();

    expect(await phone.runtime.countUnsentChanges()).toBe(0);
    expect(api.division.data.tours[0].receipts).toHaveLength(1);
  });

  it('deletes the cache, queues, files, notifications and token with no signal', async () => {
    const { storedFiles, cachedFiles, secureItems, notificationById } = phone.device;
    await queueMarkAndReceipt();
    notificationById.set('block-end', {});
    api.isOffline = true;

    await phone.runtime.signOut();

    expect(await phone.readCacheText()).toBe('');
    expect(await phone.readQueueRows()).toEqual([]);
    expect([...storedFiles, ...cachedFiles, ...secureItems, ...notificationById]).toEqual([]);
  });

  it('invalidates the token on the server', async () => {
    await phone.runtime.signOut();
    await advanceTime();

    expect(api.memberIdByToken.size).toBe(0);
  });

  it('keeps the preferences', async () => {
    await phone.runtime.updatePreferences({ language: 'es' });

    await phone.runtime.signOut();
    await phone.launchApp();

    expect(phone.runtime.store.getState().preferences.language).toBe('es');
  });

  it('leaves no roster or health data when a sync response arrives afterwards', async () => {
    const deliverResponse = phone.deferNextResponse('/sync');
    await phone.signIn('coach');
    expect(await phone.readCacheText()).toContain(ALLERGY);

    await phone.runtime.signOut();
    await deliverResponse();

    expect(await phone.readCacheText()).toBe('');
  });

  it('persists across a restart when a sync response arrives afterwards', async () => {
    const deliverResponse = phone.deferNextResponse('/sync');
    await phone.signIn('coach');
    await phone.runtime.signOut();
    await deliverResponse();
    api.isOffline = true;

    await phone.launchApp();

    expect(phone.memberSession).toBeNull();
  });

  it('persists across a restart with no signal', async () => {
    api.isOffline = true;

    await phone.runtime.signOut();
    await phone.launchApp();

    expect(phone.memberSession).toBeNull();
  });

  it('deletes a file whose copy finishes afterwards', async () => {
    jest
      .spyOn(phone.device.services.fileStore, 'storeFile')
      .mockImplementation(async (_uri, fileName) => {
        await phone.runtime.signOut();
        phone.device.storedFiles.set(fileName, 'photo content');
      });

    await expect(phone.submitReceipt()).rejects.toThrow('aborted');

    expect(phone.device.storedFiles.size).toBe(0);
  });

  it('persists across a restart when the keychain failed to delete the token', async () => {
    jest
      .spyOn(phone.device.services.secureStorage, 'deleteItem')
      .mockRejectedValue(new Error('keychain is locked'));
    api.isOffline = true;

    await expect(phone.runtime.signOut()).rejects.toThrow(StorageError);
    await advanceTime();
    await phone.launchApp();

    expect(phone.memberSession).toBeNull();
    expect(await phone.readCacheText()).toBe('');
  });

  it('deletes the cache at the next launch when SQLite failed to delete it', async () => {
    await phone.setDatabaseReadOnly(true);
    await expect(phone.runtime.signOut()).rejects.toThrow(StorageError);
    await phone.setDatabaseReadOnly(false);

    await phone.launchApp();

    expect(await phone.readCacheText()).toBe('');
  });

  it('stops all syncing after two concurrent sign-ins', async () => {
    await phone.runtime.signOut();
    const credentials = [api.createCredentials('coach'), api.createCredentials('coach')];
    await Promise.all(credentials.map((value) => phone.runtime.signIn(value)));

    await phone.runtime.signOut();
    phone.device.events.emit('foreground', true);
    await advanceTime(1000);

    expect(await phone.readCacheText()).toBe('');
  });
});

it('uses a renewed token after a restart', async () => {
  const { token } = api.createCredentials('coach');
  phone.interceptOnce('/sync', async (forwardRequest) => {
    const response = await forwardRequest();
    response.headers.set('X-Renewed-Token', token);
    return response;
  });
  await phone.memberSession.syncNow();

  await phone.launchApp();

  expect(phone.requests.at(-1).request.headers.get('Authorization')).toBe(`Bearer ${token}`);
});
