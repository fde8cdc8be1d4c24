import { findByPlayerId } from '@/lib/collections';

/** Who made a mutation, and the `createdAt` of its outbox entry. */
export interface Author {
  memberId: string;
  at: string;
}

export function removeByPlayerId<Row extends { playerId: string }>(
  rows: readonly Row[],
  playerId: string,
): Row[] {
  return rows.filter((row) => row.playerId !== playerId);
}

/** Last write wins by `at`. On a tie, `row` wins. */
export function upsertUnlessSuperseded<Row extends { playerId: string; at: string }>(
  rows: Row[],
  row: Row,
): Row[] {
  const storedRow = findByPlayerId(rows, row.playerId);
  if (storedRow !== undefined && Date.parse(storedRow.at) > Date.parse(row.at)) return rows;
  return [...removeByPlayerId(rows, row.playerId), row];
}
