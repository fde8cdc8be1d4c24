import { comparePositions, type GenerationOptions, type RatedPlayer } from './rated-player';

/** Cuts `players` into contiguous level bands, highest first, whose sizes differ by at most 1. */
export function generateLevelTeams<Player extends RatedPlayer>(
  players: readonly Player[],
  { teamCount, usesPositions }: GenerationOptions,
): Player[][] {
  // Within a level, positions alternate, so that a cut through that level shares them out.
  const countByLevelAndPosition = new Map<string, number>();
  const rankedPlayers = players.map((player) => {
    const position = usesPositions ? player.position : null;
    const key = `${player.level} ${position ?? ''}`;
    const rank = countByLevelAndPosition.get(key) ?? 0;
    countByLevelAndPosition.set(key, rank + 1);
    return { player, position, rank };
  });
  const orderedPlayers = rankedPlayers
    .sort(
      (first, second) =>
        second.player.level - first.player.level ||
        first.rank - second.rank ||
        comparePositions(first.position, second.position),
    )
    .map(({ player }) => player);

  const getBandStart = (bandIndex: number): number =>
    Math.ceil((bandIndex * players.length) / teamCount);
  return Array.from({ length: teamCount }, (_, bandIndex) =>
    orderedPlayers.slice(getBandStart(bandIndex), getBandStart(bandIndex + 1)),
  );
}
