import { listConflictGroups, rebaseConflictGroup } from '@/sync/conflict-resolution';
import { discardEntries } from '@/sync/outbox';
import { buildTeam } from '@tests/support/division';
import {
  advanceTime,
  applyRemoteMutation,
  getMarks,
  startApi,
  startPhone,
} from '@tests/support/test-phone';

let api;
let phone;

beforeEach(async () => {
  const teams = [buildTeam('blue', ['ada']), buildTeam('red', []), buildTeam('green', [])];
  api = startApi({ session: { teams } });
  phone = await startPhone(api);
});

function listBatchSizes() {
  return phone.listRequests('/outbox').map(({ body }) => body.items.length);
}

describe('sending', () => {
  it('shows and stores a mark before the server responds', async () => {
    api.delayMs = 5000;

    await phone.markPlayers(['ada']);

    expect(getMarks(phone.state.view)).toEqual({ ada: 'arrived' });
    expect(await phone.readQueueRows()).toMatchObject([{ status: 'pending' }]);
    expect(getMarks(api.division.data)).toEqual({});
  });

  it('sends offline marks in order after a restart', async () => {
    api.isOffline = true;
    await phone.markPlayers(['cai', 'ada', 'ben']);
    api.isOffline = false;

    await phone.launchApp();

    expect(Object.keys(getMarks(api.division.data))).toEqual(['cai', 'ada', 'ben']);
    expect(await phone.readQueueRows()).toEqual([]);
  });

  it('sends at most 50 items per request', async () => {
    await phone.markPlayers(Array(120).fill('ada'));

    expect(listBatchSizes()).toEqual([50, 50, 20]);
  });

  it('splits a batch of large items', async () => {
    const mutation = {
      kind: 'cancel_training_sessions',
      sessionIds: [],
      reason: 'x'.repeat(100_000),
    };

    await phone.submitMutations(mutation, mutation, mutation);

    expect(listBatchSizes()).toEqual([2, 1]);
  });

  it('keeps one request in flight', async () => {
    const deliverResponse = phone.deferNextResponse('/outbox');
    for (const playerId of ['ada', 'ben', 'cai']) await phone.markPlayers([playerId]);
    expect(listBatchSizes()).toEqual([1]);

    await deliverResponse();

    expect(listBatchSizes()).toEqual([1, 2]);
  });

  it('keeps a write made during a sync on top of the response', async () => {
    const deliverResponse = phone.deferNextResponse('/outbox');
    await phone.markPlayers(['ada'], 'arrived');
    await phone.markPlayers(['ada'], 'absent');
    api.isOffline = true;

    await deliverResponse();

    expect(getMarks(phone.state.snapshot)).toEqual({ ada: 'arrived' });
    expect(getMarks(phone.state.view)).toEqual({ ada: 'absent' });
    expect(await phone.readQueueRows()).toHaveLength(1);
  });

  it('changes nothing and empties the outbox when it retries after a lost response', async () => {
    phone.dropNextResponse('/outbox');
    await phone.submitMutations({ kind: 'create_trial_player', id: 'fay', name: 'Fay' });
    const appliedData = api.division.data;
    expect(phone.state.outbox).toHaveLength(1);

    await advanceTime(1000);

    expect(api.division.data).toBe(appliedData);
    expect(phone.state.view).toEqual(appliedData);
    expect(await phone.readQueueRows()).toEqual([]);
  });
});

describe('refusals', () => {
  beforeEach(() => applyRemoteMutation(api, { kind: 'delete_player', playerId: 'ben' }));

  it('applies four of five marks and keeps the refused second with its reason', async () => {
    await phone.markPlayers(['ada', 'ben', 'cai', 'dev', 'eli']);

    expect(Object.keys(getMarks(api.division.data))).toEqual(['ada', 'cai', 'dev', 'eli']);
    expect(phone.state.view).toEqual(api.division.data);
    expect(phone.state.outbox).toMatchObject([
      { payload: { playerId: 'ben' }, status: 'rejected', code: 'not_found' },
    ]);
  });

  it('keeps a refused item across a restart without sending it again', async () => {
    await phone.markPlayers(['ben']);

    await phone.launchApp();

    expect(phone.state.outbox).toMatchObject([{ status: 'rejected', code: 'not_found' }]);
    expect(listBatchSizes()).toEqual([1]);
  });

  it('deletes a refused item that the user discards', async () => {
    await phone.markPlayers(['ben']);

    await discardEntries(phone.memberSession, [phone.state.outbox[0].id]);

    expect(phone.state.outbox).toEqual([]);
    expect(await phone.readQueueRows()).toEqual([]);
  });

  it('marks every item as failed when the request gets 403', async () => {
    api.isForbidden = true;

    await phone.markPlayers(['ada', 'cai']);

    expect(await phone.readQueueRows()).toMatchObject([
      { code: 'forbidden' },
      { code: 'forbidden' },
    ]);
    expect(getMarks(phone.state.view)).toEqual({});
  });
});

describe('a move by another member', () => {
  function buildMove(toTeamId) {
    const moves = [{ playerId: 'ada', fromTeamId: 'blue', toTeamId }];
    return { kind: 'move_players', sessionId: 'session-1', moves };
  }

  function getOccupiedTeamId({ trainingSessions }) {
    return trainingSessions[0].teams.find((team) => team.players.length > 0).id;
  }

  beforeEach(() => applyRemoteMutation(api, buildMove('red')));

  it('becomes a board notice that survives a restart', async () => {
    await advanceTime(100);

    await phone.launchApp();

    expect(phone.state.boardNotices.moves).toMatchObject([{ playerId: 'ada' }]);
  });

  it('turns a local move of that player into a conflict', async () => {
    await phone.submitMutations(buildMove('green'));

    expect(phone.state.outbox).toMatchObject([{ status: 'conflict' }]);
    expect(getOccupiedTeamId(phone.state.view)).toBe('red');
  });

  it('is overridden when the conflict is rebased', async () => {
    await phone.submitMutations(buildMove('green'));
    const [group] = listConflictGroups(phone.state.outbox);
    const mutations = rebaseConflictGroup(group, phone.state.view, 'coach');

    await phone.memberSession.submitMutations(mutations, [group[0].id]);
    await advanceTime();

    expect(getOccupiedTeamId(api.division.data)).toBe('green');
    expect(await phone.readQueueRows()).toEqual([]);
  });
});
