import type { Answer, Player } from '@/api/schema';

import { indexByPlayerId } from './collections';

export type ResponseGroup = Answer | 'pending';
export type ResponseCounts = Record<ResponseGroup, number>;

export interface PlayerAnswer {
  playerId: string;
  answer: Answer;
}

/** Groups the active players by their answer, in the order of `players`. */
export function groupByResponse(
  players: readonly Player[],
  responses: readonly PlayerAnswer[],
): Record<ResponseGroup, Player[]> {
  const responseByPlayerId = indexByPlayerId(responses);
  const groups: Record<ResponseGroup, Player[]> = { yes: [], no: [], pending: [] };
  for (const player of players) {
    if (player.active) groups[responseByPlayerId.get(player.id)?.answer ?? 'pending'].push(player);
  }
  return groups;
}

export function countResponses(
  players: readonly Player[],
  responses: readonly PlayerAnswer[],
): ResponseCounts {
  const { yes, no, pending } = groupByResponse(players, responses);
  return { yes: yes.length, no: no.length, pending: pending.length };
}
