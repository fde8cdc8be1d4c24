import { millisecondsInDay } from 'date-fns/constants';

import { migrateDatabase, MIGRATIONS } from '@/sync/storage/migrations';
import { StorageError } from '@/sync/storage/storage';
import { ALLERGY, buildSession } from '@tests/support/division';
import { advanceTime, getMarks, startApi, startPhone } from '@tests/support/test-phone';

let api;
let phone;

beforeEach(async () => {
  api = startApi();
  phone = await startPhone(api, 'coach');
});

function listSinceValues() {
  return phone.listRequests('/sync').map(({ since }) => since);
}

function demoteCoach() {
  const { roster } = api.division.data;
  const members = roster.members.map((member) =>
    member.id === 'coach' ? { ...member, role: 'family' } : member,
  );
  api.division.commitChanges({ roster: { ...roster, members } });
}

describe('since', () => {
  it('is the stored revision in the single sync after a restart', async () => {
    await phone.launchApp();
    await advanceTime(10_000);

    expect(listSinceValues()).toEqual(['1']);
    expect(phone.state.view).toEqual(api.division.data);
  });

  it('follows the revision of each outbox response', async () => {
    await phone.markPlayers(['ada']);
    await phone.markPlayers(['ben']);

    expect(phone.listRequests('/outbox').map(({ body }) => body.since)).toEqual([1, 2]);
  });

  it('is omitted after a sign-in', async () => {
    await phone.signIn('coach');

    expect(listSinceValues()).toEqual([null]);
  });

  it.each(['session:session-1', 'tour:tour-1'])(
    'is omitted once a list names the uncached %s',
    async (key) => {
      await phone.device.database.runStatement('DELETE FROM cache WHERE key = ?', [key]);

      await phone.launchApp();

      expect(listSinceValues()).toEqual(['1', null]);
      expect(phone.state.view).toEqual(api.division.data);
    },
  );
});

describe('visibility', () => {
  it('drops the aggregates that the id lists omit', async () => {
    api.division.commitChanges({ trainingSessions: [], tours: [] });

    await phone.memberSession.syncNow();

    expect(phone.state.view).toMatchObject({ trainingSessions: [], tours: [] });
    expect(await phone.readCacheText()).not.toMatch(/session-1|tour-1/);
  });

  it("drops a demoted coach's health records from the view and from SQLite", async () => {
    demoteCoach();

    await phone.memberSession.syncNow();

    expect(phone.state.view.roster.healthRecords).toEqual([]);
    expect(await phone.readCacheText()).not.toContain(ALLERGY);
  });

  it('drops the older sessions that a demoted coach had loaded', async () => {
    phone.interceptOnce('/sessions/older', () => Response.json(buildSession({ id: 'older' })));
    await phone.memberSession.loadOlderSession('older');
    expect(phone.state.view.trainingSessions).toHaveLength(2);
    demoteCoach();

    await phone.memberSession.syncNow();

    expect(phone.state.view.trainingSessions).toMatchObject([{ id: 'session-1' }]);
  });

  it("reloads a coach's older session after a roster change", async () => {
    phone.interceptOnce('/sessions/older', () => Response.json(buildSession({ id: 'older' })));
    await phone.memberSession.loadOlderSession('older');
    const movedSession = buildSession({ id: 'older', location: 'North pitch' });
    phone.interceptOnce('/sessions/older', () => Response.json(movedSession));
    await phone.memberSession.submitMutations([{ kind: 'delete_player', playerId: 'ada' }]);

    await advanceTime(1000);

    expect(phone.state.olderSessions).toEqual([movedSession]);
  });
});

describe('health records with no sync', () => {
  function skipDays(dayCount) {
    jest.setSystemTime(Date.now() + dayCount * millisecondsInDay);
  }

  beforeEach(async () => {
    api.isOffline = true;
    await phone.markPlayers(['ada']);
  });

  it('are kept for 29 days', async () => {
    skipDays(29);

    await phone.launchApp();

    expect(phone.state.view.roster.healthRecords).toHaveLength(1);
  });

  it.each([
    ['at launch', () => phone.launchApp()],
    ['in a running app', () => advanceTime(1000)],
  ])('are deleted after 30 days %s, unlike the outbox', async (_description, resumeApp) => {
    skipDays(30);

    await resumeApp();

    expect(phone.state.view.roster.healthRecords).toEqual([]);
    expect(phone.state.snapshot.cursor.areHealthRecordsExpired).toBe(true);
    expect(await phone.readCacheText()).not.toContain(ALLERGY);
    expect(await phone.readQueueRows()).toHaveLength(1);
  });

  it('are deleted after 30 days when the token has expired', async () => {
    await phone.runtime.handleUnauthorized('token_expired');
    skipDays(30);

    await phone.launchApp();

    expect(await phone.readCacheText()).not.toContain(ALLERGY);
  });

  it('return with the next sync', async () => {
    skipDays(30);
    await phone.launchApp();
    api.isOffline = false;

    await phone.memberSession.syncNow();

    expect(phone.state.view.roster.healthRecords).toHaveLength(1);
    expect(phone.state.snapshot.cursor.areHealthRecordsExpired).toBe(false);
  });
});

describe('storage failures', () => {
  it.each(['cursor', 'roster', 'session:session-1'])(
    'refetches the cache and keeps the outbox when row %s is unreadable',
    async (key) => {
      api.isOffline = true;
      await phone.markPlayers(['ada']);
      await phone.device.database.runStatement("UPDATE cache SET value = '{' WHERE key = ?", [key]);
      api.isOffline = false;

      await phone.launchApp();

      expect(phone.state.view).toEqual(api.division.data);
      expect(getMarks(api.division.data)).toEqual({ ada: 'arrived' });
    },
  );

  it('neither shows nor sends a mark that it could not store', async () => {
    await phone.setDatabaseReadOnly(true);

    await expect(phone.markPlayers(['ada'])).rejects.toThrow(StorageError);
    await phone.memberSession.syncNow();

    expect(getMarks(phone.state.view)).toEqual({});
    expect(phone.listRequests('/outbox')).toEqual([]);
  });

  it('keeps an applied item queued until the response is stored', async () => {
    const deliverResponse = phone.deferNextResponse('/outbox');
    await phone.markPlayers(['ada']);
    await phone.setDatabaseReadOnly(true);

    await deliverResponse();
    expect(phone.state).toMatchObject({ syncFailure: 'storage', outbox: [{ status: 'pending' }] });
    await phone.setDatabaseReadOnly(false);
    await advanceTime(1000);

    expect(phone.state).toMatchObject({ syncFailure: null, outbox: [] });
    expect(await phone.readCacheText()).toContain('arrived');
  });
});

describe('an app upgrade', () => {
  const ADD_COLUMN = 'ALTER TABLE queue_entry ADD COLUMN priority INTEGER DEFAULT 7;';

  it('runs a new migration once and keeps the outbox', async () => {
    api.isOffline = true;
    await phone.markPlayers(['ada']);

    await migrateDatabase(phone.device.database, [...MIGRATIONS, ADD_COLUMN]);
    await migrateDatabase(phone.device.database, [...MIGRATIONS, ADD_COLUMN]);

    expect(await phone.readQueueRows()).toMatchObject([{ status: 'pending', priority: 7 }]);
  });

  it('rolls back a migration that fails', async () => {
    const { database } = phone.device;

    await expect(
      migrateDatabase(database, [...MIGRATIONS, `${ADD_COLUMN} INVALID;`]),
    ).rejects.toThrow('syntax error');

    await expect(database.queryRows('SELECT priority FROM queue_entry')).rejects.toThrow(
      'no such column',
    );
  });
});
