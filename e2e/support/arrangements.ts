// Arranges the state of a seeded division through the API.
import { randomUUID } from 'node:crypto';

const BIB_ORDER = ['blue', 'red', 'yellow', 'green', 'orange', 'purple', 'black', 'white'];

/** Distributes the next session's confirmed players into teams. `coach` gets the blue one. */
export async function createTeams(
  { headCoach, coach },
  { teamCount = 3, isPublished = true } = {},
) {
  const { roster } = await headCoach.getSnapshot();
  const { id: sessionId, responses } = await headCoach.getNextSession();
  const confirmedPlayers = roster.players
    .filter((player) =>
      responses.some(({ playerId, answer }) => playerId === player.id && answer === 'yes'),
    )
    .sort((first, second) => first.name.localeCompare(second.name));
  const teams = BIB_ORDER.slice(0, teamCount).map((name, teamIndex) => {
    const players = confirmedPlayers.filter((_, index) => index % teamCount === teamIndex);
    return {
      id: randomUUID(),
      sessionId,
      name,
      coachId: teamIndex === 0 ? coach.memberId : null,
      players,
      playerIds: players.map((player) => player.id),
    };
  });
  await headCoach.sendMutations({
    kind: 'replace_teams',
    sessionId,
    teams,
    expectedAssignments: [],
  });
  if (isPublished)
    await headCoach.sendMutations({
      kind: 'publish_teams',
      sessionId,
      teamIds: teams.map((team) => team.id),
    });
  return Object.fromEntries(teams.map((team) => [team.name, team]));
}

/** Marks the team's first `arrivalCount` players arrived. */
export function markArrivals(account, { sessionId, playerIds }, arrivalCount) {
  const mark = {
    kind: 'set_attendance',
    sessionId,
    state: 'arrived',
    at: new Date(),
    clientId: randomUUID(),
  };
  return account.sendMutations(
    ...playerIds.slice(0, arrivalCount).map((playerId) => ({ ...mark, playerId })),
  );
}

export function movePlayer(account, player, fromTeam, toTeam) {
  const move = { playerId: player.id, fromTeamId: fromTeam.id, toTeamId: toTeam.id };
  return account.sendMutations({
    kind: 'move_players',
    sessionId: fromTeam.sessionId,
    moves: [move],
  });
}

export async function answerForPlayer(account, playerName, answer) {
  const session = await account.getNextSession();
  const player = await account.findPlayer(playerName);
  await account.sendMutations({
    kind: 'set_response',
    sessionId: session.id,
    playerId: player.id,
    answer,
    at: new Date(),
  });
}

export async function startSession(account, { elapsedSeconds = 0 } = {}) {
  const session = await account.getNextSession();
  const at = new Date(Date.now() - elapsedSeconds * 1000);
  await account.sendMutations({
    kind: 'advance_block',
    sessionId: session.id,
    fromBlockId: null,
    at,
  });
  return session;
}

export async function createSession(account, values = {}) {
  const session = {
    id: randomUUID(),
    startsAt: new Date(Date.now() + 30 * 60_000),
    location: 'Back pitch',
    blocks: [],
    ...values,
  };
  await account.sendMutations({ kind: 'create_training_sessions', sessions: [session] });
  return session;
}
