import type { Division, DivisionChanges, Player, PositionEntry } from '@/api/schema';
import { countWhere } from '@/lib/collections';

export interface DivisionValues {
  name: string;
  minPlayersPerTeam: string;
  suggestionsEnabled: boolean;
  usesPositions: boolean;
  positions: PositionEntry[];
}

export function buildDivisionValues({
  name,
  minPlayersPerTeam,
  suggestionsEnabled,
  usesPositions,
  positions,
}: Division): DivisionValues {
  return {
    name,
    minPlayersPerTeam: String(minPlayersPerTeam),
    suggestionsEnabled,
    usesPositions,
    positions: positions.map((position) => ({ name: position, previousName: position })),
  };
}

export function parseDivisionValues(values: DivisionValues): DivisionChanges {
  return { ...values, minPlayersPerTeam: Number(values.minPlayersPerTeam) };
}

export function countPlayersLosingPosition(
  players: readonly Player[],
  entries: readonly PositionEntry[],
): number {
  const keptNames = entries.flatMap(({ name, previousName }) => [
    name.trim().toLowerCase(),
    previousName?.toLowerCase(),
  ]);
  return countWhere(
    players,
    ({ position }) => position !== null && !keptNames.includes(position.toLowerCase()),
  );
}
