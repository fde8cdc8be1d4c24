import type { BibColor, Team, TeamPlan, TrainingSession } from '@/api/schema';
import { shuffleItems } from '@/lib/collections';
import { sortByStart } from '@/lib/training-sessions';

import { listPlayerIds } from './assignments';
import { generateBalancedTeams } from './generate-balanced-teams';
import { generateLevelTeams } from './generate-level-teams';
import { generateRepeatTeams } from './generate-repeat-teams';
import type { RatedPlayer } from './rated-player';

export const BIB_ORDER: readonly BibColor[] = [
  'blue',
  'red',
  'yellow',
  'green',
  'orange',
  'purple',
  'black',
  'white',
];
export const MIN_TEAM_COUNT = 2;

export type TeamSettings = { usesPositions: boolean } & (
  | { mode: 'balanced' | 'byLevel'; teamCount: number }
  | { mode: 'repeat'; pastTeams: readonly Team[] }
);
export type TeamMode = TeamSettings['mode'];

interface PlanInput {
  pool: readonly RatedPlayer[];
  settings: TeamSettings;
  /** The teams being replaced, whose coaches are kept. */
  currentTeams: readonly Team[];
  generateId: () => string;
  getRandom: () => number;
}

/** Returns the most teams that each reach `minPlayersPerTeam`, within the allowed range. */
export function getDefaultTeamCount(poolSize: number, minPlayersPerTeam: number): number {
  const fullTeamCount = Math.floor(poolSize / minPlayersPerTeam);
  return Math.min(Math.max(fullTeamCount, MIN_TEAM_COUNT), BIB_ORDER.length);
}

/** Returns the earlier sessions whose teams `session` can repeat, latest first. */
export function listRepeatSources(
  sessions: readonly TrainingSession[],
  session: TrainingSession,
): TrainingSession[] {
  return sortByStart(sessions)
    .filter(
      (other) =>
        other.teams.length >= MIN_TEAM_COUNT &&
        Date.parse(other.startsAt) < Date.parse(session.startsAt),
    )
    .reverse();
}

export function listTeamNames(settings: TeamSettings): BibColor[] {
  return settings.mode === 'repeat'
    ? settings.pastTeams.map((team) => team.name)
    : BIB_ORDER.slice(0, settings.teamCount);
}

function splitPool(pool: readonly RatedPlayer[], settings: TeamSettings): RatedPlayer[][] {
  switch (settings.mode) {
    case 'balanced':
      return generateBalancedTeams(pool, settings);
    case 'byLevel':
      return generateLevelTeams(pool, settings);
    case 'repeat':
      return generateRepeatTeams(pool, {
        ...settings,
        pastPlayerIds: settings.pastTeams.map(listPlayerIds),
      });
  }
}

export function previewTeamSizes(pool: readonly RatedPlayer[], settings: TeamSettings): number[] {
  if (settings.mode === 'repeat') return splitPool(pool, settings).map((players) => players.length);
  const { teamCount } = settings;
  return Array.from({ length: teamCount }, (_, index) =>
    Math.floor((pool.length + index) / teamCount),
  );
}

export function planTeams({
  pool,
  settings,
  currentTeams,
  generateId,
  getRandom,
}: PlanInput): TeamPlan[] {
  const groups = splitPool(shuffleItems(pool, getRandom), settings);
  // Level bands are shuffled, so that a bib color never reveals one.
  const orderedGroups = settings.mode === 'byLevel' ? shuffleItems(groups, getRandom) : groups;

  const names = listTeamNames(settings);
  const coachedTeams = settings.mode === 'repeat' ? settings.pastTeams : currentTeams;
  const displacedCoachIds = coachedTeams.flatMap((team) =>
    names.includes(team.name) ? [] : (team.coachId ?? []),
  );
  return names.map((name, index) => ({
    id: generateId(),
    name,
    coachId:
      coachedTeams.find((team) => team.name === name)?.coachId ?? displacedCoachIds.shift() ?? null,
    playerIds: (orderedGroups[index] ?? []).map((player) => player.id),
  }));
}
