/** The fields of a player that team generation reads. */
export interface RatedPlayer {
  id: string;
  level: number;
  position: string | null;
}

export interface GenerationOptions {
  teamCount: number;
  usesPositions: boolean;
}

/** Orders by position name, with no position last. */
export function comparePositions(first: string | null, second: string | null): number {
  if (first === second) return 0;
  if (first === null || second === null) return first === null ? 1 : -1;
  return first < second ? -1 : 1;
}
