import type {
  CreateMedicalContact,
  CreatePlayer,
  CreateTrialPlayer,
  DeleteMedicalContact,
  Roster,
  UpdateHealthRecord,
  UpdateMedicalContact,
  UpdatePlayer,
} from '@/api/schema';
import { findByPlayerId, removeById, updateById } from '@/lib/collections';
import { DEFAULT_LEVEL, EMPTY_HEALTH_FIELDS } from '@/lib/roster';
import { sumReceipts } from '@/lib/tours';
import type { DivisionData } from '@/sync/state';

import { type Author, removeByPlayerId } from './shared';

type RosterMutation =
  | CreatePlayer
  | CreateTrialPlayer
  | UpdatePlayer
  | UpdateHealthRecord
  | CreateMedicalContact
  | UpdateMedicalContact
  | DeleteMedicalContact;

const PLAYER_DEFAULTS = { birthYear: null, level: DEFAULT_LEVEL, position: null, active: true };

export function reduceRoster(roster: Roster, mutation: RosterMutation, author: Author): Roster {
  const { players, healthRecords, medicalContacts } = roster;
  switch (mutation.kind) {
    case 'create_player':
      return { ...roster, players: [...players, { ...PLAYER_DEFAULTS, ...mutation.player }] };
    case 'create_trial_player':
      return {
        ...roster,
        players: [...players, { ...PLAYER_DEFAULTS, id: mutation.id, name: mutation.name }],
      };
    case 'update_player':
      return {
        ...roster,
        players: updateById(players, mutation.playerId, (player) => ({
          ...player,
          ...mutation.changes,
        })),
      };
    case 'update_health_record': {
      const { playerId, changes } = mutation;
      const fields = findByPlayerId(healthRecords, playerId) ?? EMPTY_HEALTH_FIELDS;
      const record = {
        ...fields,
        ...changes,
        playerId,
        updatedBy: author.memberId,
        updatedAt: author.at,
      };
      return { ...roster, healthRecords: [...removeByPlayerId(healthRecords, playerId), record] };
    }
    case 'create_medical_contact':
      return { ...roster, medicalContacts: [...medicalContacts, mutation.contact] };
    case 'update_medical_contact':
      return {
        ...roster,
        medicalContacts: updateById(medicalContacts, mutation.contactId, (contact) => ({
          ...contact,
          ...mutation.changes,
        })),
      };
    case 'delete_medical_contact':
      return { ...roster, medicalContacts: removeById(medicalContacts, mutation.contactId) };
  }
}

export function deletePlayer(
  { roster, trainingSessions, tours }: DivisionData,
  playerId: string,
): DivisionData {
  return {
    roster: {
      ...roster,
      players: removeById(roster.players, playerId),
      familyLinks: removeByPlayerId(roster.familyLinks, playerId),
      healthRecords: removeByPlayerId(roster.healthRecords, playerId),
    },
    trainingSessions: trainingSessions.map((session) => ({
      ...session,
      responses: removeByPlayerId(session.responses, playerId),
      attendance: removeByPlayerId(session.attendance, playerId),
      teams: session.teams.map((team) => ({
        ...team,
        players: removeByPlayerId(team.players, playerId),
      })),
    })),
    tours: tours.map((tour) => {
      const receipts = removeByPlayerId(tour.receipts, playerId);
      return {
        ...tour,
        receipts,
        raisedAmount: sumReceipts(receipts, 'approved'),
        responses: removeByPlayerId(tour.responses, playerId),
        documents: removeByPlayerId(tour.documents, playerId),
      };
    }),
  };
}
