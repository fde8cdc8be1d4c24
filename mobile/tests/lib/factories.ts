import type {
  AttendanceState,
  BibColor,
  Block,
  Division,
  MovePlayers,
  Player,
  Receipt,
  ReplaceTeams,
  Roster,
  Team,
  Tour,
  TrainingSession,
} from '@/api/schema';
import { listAssignments, listPlayerIds, type TeamMutation } from '@/lib/teams/assignments';
import { buildBoard } from '@/lib/teams/board';
import type { Conflict } from '@/lib/teams/conflicts';

export const BEFORE_START = '2027-01-16T09:50:00Z';
export const SESSION_START = '2027-01-16T10:00:00Z';
export const AFTER_START = '2027-01-16T10:05:00Z';

let lastId = 0;

export function generateId() {
  lastId += 1;
  return `id-${lastId}`;
}

export function listIds(items: readonly { id: string }[]) {
  return items.map((item) => item.id);
}

export function buildPlayer({ id = generateId(), level, ...fields }: Partial<Player> = {}) {
  return {
    id,
    name: id,
    birthYear: 2015,
    level: level ?? 3,
    position: null,
    active: true,
    ...fields,
  };
}

/** The team's id is its color unless `fields` gives one. */
export function buildTeam(
  name: BibColor,
  playerIds: string[] = [],
  fields: Partial<Team> = {},
): Team {
  return {
    id: name,
    name,
    coachId: null,
    players: playerIds.map((playerId) => ({ playerId })),
    ...fields,
  };
}

export function buildBlock(fields: Partial<Block> = {}): Block {
  return {
    id: generateId(),
    order: 0,
    title: 'Warm-up',
    minutes: 10,
    startedAt: null,
    endedAt: null,
    ...fields,
  };
}

export function buildSession(fields: Partial<TrainingSession> = {}): TrainingSession {
  return {
    id: 'session',
    seriesId: null,
    startsAt: SESSION_START,
    location: 'Pitch 1',
    status: 'planned',
    cancellationReason: null,
    startedAt: null,
    endedAt: null,
    refereeId: null,
    timekeeperId: null,
    teamsPublished: false,
    teamsUpdatedByMemberId: null,
    teamsUpdatedAt: null,
    lastRemindedAt: null,
    blocks: [],
    responses: [],
    teams: [],
    attendance: [],
    ...fields,
  };
}

export function buildDivision(fields: Partial<Division> = {}): Division {
  return {
    id: 'division',
    name: 'U12',
    timeZone: 'Europe/London',
    minPlayersPerTeam: 10,
    suggestionsEnabled: true,
    usesPositions: true,
    positions: [],
    ...fields,
  };
}

export function buildRoster(fields: Partial<Roster> = {}): Roster {
  return {
    division: buildDivision(),
    members: [],
    players: [],
    familyLinks: [],
    healthRecords: [],
    medicalContacts: [],
    ...fields,
  };
}

export function buildTour(fields: Partial<Tour> = {}): Tour {
  return {
    id: generateId(),
    name: 'Cardiff Festival',
    departDate: '2027-04-10',
    targetAmount: '1000.00',
    currency: 'GBP',
    documentKinds: [],
    raisedAmount: '0.00',
    travelerCount: 0,
    responses: [],
    receipts: [],
    documents: [],
    ...fields,
  };
}

export function buildReceipt(fields: Partial<Receipt> = {}): Receipt {
  return {
    id: generateId(),
    playerId: 'ana',
    amount: '10.00',
    fileKey: null,
    status: 'pending',
    reason: null,
    uploadedBy: 'parent',
    createdAt: BEFORE_START,
    ...fields,
  };
}

/** A player with their answer (yes by default) and attendance (unmarked by default). */
export interface Participant extends Partial<Player> {
  answer?: 'yes' | 'no' | 'pending';
  state?: AttendanceState;
  markedAt?: string;
}

export function buildParticipants(
  count: number,
  state: AttendanceState = 'unmarked',
): Participant[] {
  return Array.from({ length: count }, () => ({ state }));
}

export type Lineup = Partial<Record<BibColor | 'unassigned', Participant[]>>;

export function buildSessionWithRoster(lineup: Lineup, division: Partial<Division> = {}) {
  const session = buildSession();
  const roster = buildRoster({ division: buildDivision(division) });
  for (const [teamName, participants] of Object.entries(lineup)) {
    const players = participants.map(
      ({ answer = 'yes', state, markedAt = BEFORE_START, ...fields }) => {
        const player = buildPlayer(fields);
        const playerId = player.id;
        if (answer !== 'pending') {
          session.responses.push({
            playerId,
            answer,
            note: null,
            byMemberId: 'parent',
            at: BEFORE_START,
          });
        }
        if (state !== undefined) session.attendance.push({ playerId, state, at: markedAt });
        return player;
      },
    );
    roster.players.push(...players);
    if (teamName !== 'unassigned') {
      session.teams.push(buildTeam(teamName as BibColor, listIds(players)));
    }
  }
  return { session, roster };
}

export function buildLineupBoard(lineup: Lineup, division?: Partial<Division>) {
  const { session, roster } = buildSessionWithRoster(lineup, division);
  return buildBoard(session, roster);
}

export function buildMoveMutation(
  ...moves: [playerId: string, fromTeamId: string | null, toTeamId: string | null][]
): MovePlayers {
  return {
    kind: 'move_players',
    sessionId: 'session',
    moves: moves.map(([playerId, fromTeamId, toTeamId]) => ({ playerId, fromTeamId, toTeamId })),
  };
}

export function buildReplaceMutation(teams: Team[], replacedTeams: Team[] = []): ReplaceTeams {
  return {
    kind: 'replace_teams',
    sessionId: 'session',
    teams: teams.map((team) => ({
      id: team.id,
      name: team.name,
      coachId: team.coachId,
      playerIds: listPlayerIds(team),
    })),
    expectedAssignments: listAssignments(replacedTeams),
  };
}

export function buildMergeMutation(sourceTeamId: string, targetTeamId: string): TeamMutation {
  return { kind: 'merge_teams', sessionId: 'session', sourceTeamId, targetTeamId };
}

export function buildCoachMutation(teamId: string, coachId: string | null): TeamMutation {
  return { kind: 'assign_coach', sessionId: 'session', teamId, coachId };
}

export function buildPublication(...teamIds: string[]): TeamMutation {
  return { kind: 'publish_teams', sessionId: 'session', teamIds };
}

export function buildConflict(payload: TeamMutation): Conflict {
  return {
    id: generateId(),
    createdAt: BEFORE_START,
    payload,
    teamNameById: { blue: 'blue', red: 'red', yellow: 'yellow' },
  };
}
