import type {
  AttendanceState,
  BibColor,
  Division,
  Player,
  PlayerMove,
  Roster,
  Team,
  TrainingSession,
} from '@/api/schema';
import { listExpectedPlayers } from '@/lib/attendance';
import { countWhere, indexByPlayerId } from '@/lib/collections';
import { DEFAULT_LEVEL, listActivePlayers } from '@/lib/roster';

import { listAssignments } from './assignments';
import { countPosition, findSmallestTeam, sumLevels } from './placement';

export interface BoardPlayer extends Player {
  level: number;
  teamId: string | null;
  state: AttendanceState;
  isMarkedAfterStart: boolean;
  hasDeclined: boolean;
}

export interface BoardTeam {
  id: string;
  name: BibColor;
  coachId: string | null;
  players: BoardPlayer[];
  /** The arrived players, or every assigned player while the team has no mark. */
  availablePlayers: BoardPlayer[];
  arrivedCount: number;
  unmarkedCount: number;
  /** True when enough of the team is marked to tell that it is below the minimum. */
  isShort: boolean;
  openPositions: string[];
  averageLevel: number;
}

/** A session's teams joined with the roster, answers and attendance, as staff see them. */
export interface Board {
  teams: BoardTeam[];
  /** The confirmed players, plus those marked arrived, minus those marked absent. */
  pool: BoardPlayer[];
  unassignedPlayers: BoardPlayer[];
}

function buildBoardTeam(team: Team, players: BoardPlayer[], division: Division): BoardTeam {
  const arrivedPlayers = players.filter((player) => player.state === 'arrived');
  const markedCount = countWhere(players, (player) => player.state !== 'unmarked');
  const availablePlayers = markedCount > 0 ? arrivedPlayers : players;
  const isHalfMarked = markedCount > 0 && markedCount * 2 >= players.length;
  const isCountReliable = isHalfMarked || players.some((player) => player.isMarkedAfterStart);
  const positions = division.usesPositions ? division.positions : [];
  return {
    id: team.id,
    name: team.name,
    coachId: team.coachId,
    players,
    availablePlayers,
    arrivedCount: arrivedPlayers.length,
    unmarkedCount: players.length - markedCount,
    isShort: isCountReliable && arrivedPlayers.length < division.minPlayersPerTeam,
    openPositions: positions.filter((position) => countPosition(availablePlayers, position) === 0),
    averageLevel: players.length > 0 ? sumLevels(players) / players.length : 0,
  };
}

export function buildBoard(session: TrainingSession, roster: Roster): Board {
  const assignmentByPlayerId = indexByPlayerId(listAssignments(session.teams));
  const markByPlayerId = indexByPlayerId(
    session.attendance.filter((mark) => mark.state !== 'unmarked'),
  );
  const responseByPlayerId = indexByPlayerId(session.responses);
  const startMs = Date.parse(session.startsAt);
  const players = listActivePlayers(roster.players).map((player): BoardPlayer => {
    const mark = markByPlayerId.get(player.id);
    return {
      ...player,
      level: player.level ?? DEFAULT_LEVEL,
      teamId: assignmentByPlayerId.get(player.id)?.teamId ?? null,
      state: mark?.state ?? 'unmarked',
      isMarkedAfterStart: mark !== undefined && Date.parse(mark.at) >= startMs,
      hasDeclined: responseByPlayerId.get(player.id)?.answer === 'no' && mark?.state !== 'arrived',
    };
  });
  const pool = listExpectedPlayers(players, session, ['yes']);
  return {
    teams: session.teams.map((team) =>
      buildBoardTeam(
        team,
        players.filter((player) => player.teamId === team.id),
        roster.division,
      ),
    ),
    pool,
    unassignedPlayers: pool.filter((player) => player.teamId === null),
  };
}

export function buildMove(player: BoardPlayer, toTeamId: string | null): PlayerMove {
  return { playerId: player.id, fromTeamId: player.teamId, toTeamId };
}

export function buildSwap(first: BoardPlayer, second: BoardPlayer): PlayerMove[] {
  return [buildMove(first, second.teamId), buildMove(second, first.teamId)];
}

/** Returns the team to offer an unassigned player: the smallest by arrivals for a walk-up. */
export function findBestTeam(
  teams: readonly BoardTeam[],
  player: BoardPlayer,
): BoardTeam | undefined {
  const listCountedPlayers = (team: BoardTeam): BoardPlayer[] =>
    player.state === 'arrived'
      ? team.availablePlayers
      : team.players.filter(({ state, hasDeclined }) => state !== 'absent' && !hasDeclined);
  return findSmallestTeam(teams, listCountedPlayers, player.position);
}
