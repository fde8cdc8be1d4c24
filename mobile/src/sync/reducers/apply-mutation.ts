import type { Mutation, Tour, TrainingSession } from '@/api/schema';
import { updateById } from '@/lib/collections';
import type { DivisionData } from '@/sync/state';

import { deletePlayer, reduceRoster } from './roster';
import type { Author } from './shared';
import { reduceTeams } from './teams';
import { reduceTour, recountTravelers } from './tours';
import { reduceSchedule, reduceTrainingSession } from './training-sessions';

/** Returns `data` as it will be once the server has applied `mutation`. */
export function applyMutation(
  data: DivisionData,
  mutation: Mutation,
  author: Author,
): DivisionData {
  const updateSession = (
    id: string,
    reduce: (session: TrainingSession) => TrainingSession,
  ): DivisionData => ({
    ...data,
    trainingSessions: updateById(data.trainingSessions, id, reduce),
  });
  const updateTour = (id: string, reduce: (tour: Tour) => Tour): DivisionData => ({
    ...data,
    tours: updateById(data.tours, id, reduce),
  });

  switch (mutation.kind) {
    case 'create_training_sessions':
    case 'update_training_sessions':
    case 'cancel_training_sessions':
      return { ...data, trainingSessions: reduceSchedule(data.trainingSessions, mutation) };
    case 'advance_block':
    case 'end_training_session':
    case 'set_response':
    case 'set_attendance':
    case 'assign_duty':
      return updateSession(mutation.sessionId, (session) =>
        reduceTrainingSession(session, mutation, author),
      );
    case 'replace_teams':
    case 'move_players':
    case 'merge_teams':
    case 'publish_teams':
    case 'assign_coach':
      return updateSession(mutation.sessionId, (session) => reduceTeams(session, mutation, author));
    case 'create_player':
    case 'create_trial_player':
    case 'update_player':
    case 'update_health_record':
    case 'create_medical_contact':
    case 'update_medical_contact':
    case 'delete_medical_contact':
      return recountTravelers(data, {
        ...data,
        roster: reduceRoster(data.roster, mutation, author),
      });
    case 'delete_player':
      return recountTravelers(data, deletePlayer(data, mutation.playerId));
    case 'set_tour_response':
    case 'create_receipt':
    case 'record_cash_payment':
    case 'withdraw_receipt':
    case 'set_travel_document':
      return recountTravelers(
        data,
        updateTour(mutation.tourId, (tour) => reduceTour(tour, mutation, author)),
      );
  }
}
