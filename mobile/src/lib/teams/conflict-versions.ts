import type { BibColor, TrainingSession } from '@/api/schema';
import { findByPlayerId } from '@/lib/collections';

import { findPlayerTeam, meetsPreconditions } from './assignments';
import type { ConflictGroup } from './conflicts';

/** One side of a conflict: a player's team, or all teams with their sizes. Empty means no team. */
export interface ConflictVersion {
  at: string | null;
  teams: { name: BibColor; playerCount?: number }[];
}

export interface ConflictVersions {
  cause: 'playerMoved' | 'teamRemoved' | 'teamsRebuilt';
  /** The player of a conflicting move. */
  playerId: string | null;
  remoteMemberId: string | null;
  remote: ConflictVersion;
  local: ConflictVersion;
}

function listNamedTeam(name: BibColor | undefined): ConflictVersion['teams'] {
  return name === undefined ? [] : [{ name }];
}

/** Returns what the review of `group` compares: the server's version and this phone's. */
export function compareConflictVersions(
  group: ConflictGroup,
  session: TrainingSession,
): ConflictVersions {
  const [{ payload, createdAt, teamNameById }] = group;
  const versions: ConflictVersions = {
    cause: 'teamsRebuilt',
    playerId: null,
    remoteMemberId: session.teamsUpdatedByMemberId,
    remote: {
      at: session.teamsUpdatedAt,
      teams: session.teams.map(({ name, players }) => ({ name, playerCount: players.length })),
    },
    local: { at: createdAt, teams: Object.values(teamNameById).map((name) => ({ name })) },
  };

  const replacement = group
    .flatMap((conflict) => (conflict.payload.kind === 'replace_teams' ? [conflict.payload] : []))
    .at(-1);
  if (replacement !== undefined) {
    const teams = replacement.teams.map(({ name, playerIds }) => ({
      name,
      playerCount: playerIds.length,
    }));
    return { ...versions, local: { at: createdAt, teams } };
  }
  if (payload.kind !== 'move_players') return versions;

  const move =
    payload.moves.find(
      (candidate) => !meetsPreconditions({ ...payload, moves: [candidate] }, session.teams),
    ) ?? payload.moves[0];
  if (move === undefined) return versions;
  const { playerId } = move;
  const localMoves = group.flatMap((conflict) =>
    conflict.payload.kind === 'move_players' ? conflict.payload.moves : [],
  );
  const finalTeamId = findByPlayerId(localMoves.reverse(), playerId)?.toTeamId;
  const remoteTeam = findPlayerTeam(session.teams, playerId);
  const wasMoved = (remoteTeam?.id ?? null) !== move.fromTeamId;
  const assignment = wasMoved ? findByPlayerId(remoteTeam?.players ?? [], playerId) : undefined;
  const wereTeamsRebuilt = session.teams.every((team) => !(team.id in teamNameById));
  const moveCause = wasMoved ? 'playerMoved' : 'teamRemoved';
  return {
    cause: wereTeamsRebuilt ? 'teamsRebuilt' : moveCause,
    playerId,
    remoteMemberId: assignment?.updatedByMemberId ?? versions.remoteMemberId,
    remote: {
      at: assignment?.updatedAt ?? versions.remote.at,
      teams: listNamedTeam(remoteTeam?.name),
    },
    local: { at: createdAt, teams: listNamedTeam(teamNameById[finalTeamId ?? '']) },
  };
}
