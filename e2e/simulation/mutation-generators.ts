import { randomUUID } from 'node:crypto';

import { addDays } from 'date-fns/addDays';

import { findRunningBlock } from '@/lib/block-timing';
import { isStaff } from '@/lib/roles';
import { findPlayerTeam, listAssignments } from '@/lib/teams/assignments';
import { isOpen, sortByStart } from '@/lib/training-sessions';
import { createTimestamp } from '@/sync/clock';

const BIB_COLORS = ['blue', 'red', 'green'];

/** Ids differ between runs, so rows are ordered by `key` for a seed to pick the same ones. */
function sortByKey(rows, key) {
  return rows.toSorted((first, second) => first[key].localeCompare(second[key]));
}

/** Picks the rows and values that a mutation can use from what the phone shows. */
function pickInputs({ store, clientId }, random) {
  const { view, memberId } = store.getState();
  const { roster, trainingSessions, tours } = view;
  const { pickItem } = random;
  const players = sortByKey(roster.players, 'name');
  const sessions = sortByStart(trainingSessions);
  const staff = roster.members.filter(
    (member) => isStaff(member.role) && member.status === 'active',
  );
  return {
    pickItem,
    roster,
    players,
    memberId,
    clientId,
    id: randomUUID(),
    at: createTimestamp(store),
    text: Array.from({ length: 6 }, () => pickItem([...'abcdeñó'])).join(''),
    amount: pickItem(['0.10', '19.99', '5000.00']),
    playerId: pickItem(players)?.id,
    staffId: pickItem(sortByKey(staff, 'displayName')).id,
    contactId: pickItem(sortByKey(roster.medicalContacts, 'name'))?.id,
    // Most mutations target the next session, so that phones conflict.
    session: (random.drawBoolean(0.85) && sessions.find(isOpen)) || pickItem(sessions),
    tour: tours[0],
  };
}

function buildBlockPlan(title) {
  return { id: randomUUID(), title, minutes: 10 };
}

/** Each returns the fields of its kind, or a falsy value when the phone shows nothing to act on. */
const GENERATOR_BY_KIND = {
  create_training_sessions: ({ pickItem, at, text }) => ({
    sessions: pickItem([[10], [11, 18]]).map((dayCount) => ({
      id: randomUUID(),
      startsAt: addDays(at, dayCount).toISOString(),
      location: text,
      blocks: ['Warm-up', 'Match'].map(buildBlockPlan),
    })),
  }),
  update_training_sessions: ({ pickItem, session, text }) => {
    const plans = session.blocks.map(({ id, title, minutes }) => ({ id, title, minutes }));
    const changes = pickItem([
      { location: text, startsAt: addDays(session.startsAt, 1).toISOString() },
      { blocks: [...plans.slice(0, -1), buildBlockPlan(text)] },
    ]);
    return { updates: [{ sessionId: session.id, changes }] };
  },
  cancel_training_sessions: ({ session, text }) => ({ sessionIds: [session.id], reason: text }),
  end_training_session: ({ session, at }) => ({ sessionId: session.id, at }),
  advance_block: ({ session, at }) => ({
    sessionId: session.id,
    fromBlockId: findRunningBlock(session)?.id ?? null,
    at,
  }),
  set_response: ({ pickItem, session, playerId, text, at }) =>
    playerId && {
      sessionId: session.id,
      playerId,
      answer: pickItem(['yes', 'no']),
      note: pickItem([null, '', text]),
      at,
    },
  set_attendance: ({ pickItem, session, playerId, at, clientId }) =>
    playerId && {
      sessionId: session.id,
      playerId,
      state: pickItem(['unmarked', 'arrived', 'absent']),
      at,
      clientId,
    },
  replace_teams: ({ pickItem, session, players, staffId }) => {
    const colors = players.map(() => pickItem(BIB_COLORS));
    const teams = BIB_COLORS.map((name) => ({
      id: randomUUID(),
      name,
      coachId: pickItem([null, staffId]),
      playerIds: players.filter((_player, index) => colors[index] === name).map(({ id }) => id),
    }));
    return { sessionId: session.id, teams, expectedAssignments: listAssignments(session.teams) };
  },
  move_players: ({ pickItem, session: { id, teams }, players, playerId }) =>
    playerId &&
    teams.length > 0 && {
      sessionId: id,
      moves: [...new Set([playerId, pickItem(players).id])].map((movedId) => ({
        playerId: movedId,
        fromTeamId: findPlayerTeam(teams, movedId)?.id ?? null,
        toTeamId: pickItem([null, ...teams.map((team) => team.id)]),
      })),
    },
  merge_teams: ({ session: { id, teams } }) =>
    teams.length > 1 && { sessionId: id, sourceTeamId: teams[0].id, targetTeamId: teams[1].id },
  publish_teams: ({ session: { id, teams } }) =>
    teams.length > 0 && { sessionId: id, teamIds: teams.map((team) => team.id) },
  assign_coach: ({ pickItem, session: { id, teams }, staffId }) =>
    teams.length > 0 && {
      sessionId: id,
      teamId: pickItem(teams).id,
      coachId: pickItem([null, staffId]),
    },
  assign_duty: ({ pickItem, session, staffId }) => ({
    sessionId: session.id,
    duty: pickItem(['referee', 'timekeeper']),
    memberId: pickItem([null, staffId]),
  }),
  create_player: ({ pickItem, roster, id, text }) => ({
    player: {
      id,
      name: text,
      birthYear: 2015,
      level: 4,
      position: pickItem([null, ...roster.division.positions]),
    },
  }),
  create_trial_player: ({ id, text }) => ({ id, name: text }),
  update_player: ({ pickItem, playerId, text }) =>
    playerId && {
      playerId,
      changes: pickItem([
        { name: text, level: 5 },
        { active: false },
        { active: true, position: null },
      ]),
    },
  delete_player: ({ playerId }) => playerId && { playerId },
  update_health_record: ({ pickItem, playerId, text }) =>
    playerId && { playerId, changes: pickItem([{ allergies: text }, { bloodType: 'AB-' }]) },
  create_medical_contact: ({ id, text }) => ({
    contact: { id, name: text, role: 'Physio', phone: '07700 900123' },
  }),
  update_medical_contact: ({ contactId, text }) =>
    contactId && { contactId, changes: { role: text } },
  delete_medical_contact: ({ contactId }) => contactId && { contactId },
  set_tour_response: ({ pickItem, tour, playerId, at }) =>
    playerId && { tourId: tour.id, playerId, answer: pickItem(['yes', 'no']), at },
  create_receipt: ({ id, tour, playerId, amount }) =>
    playerId && { id, tourId: tour.id, playerId, amount },
  record_cash_payment: (inputs) => GENERATOR_BY_KIND.create_receipt(inputs),
  withdraw_receipt: ({ tour, memberId }) => {
    const receipt = tour.receipts.find(
      ({ uploadedBy, status }) => uploadedBy === memberId && status === 'pending',
    );
    return receipt && { tourId: tour.id, receiptId: receipt.id };
  },
  set_travel_document: ({ pickItem, id, tour, playerId }) =>
    playerId && { id, tourId: tour.id, playerId, documentKind: pickItem(tour.documentKinds) },
};

export const MUTATION_KINDS = Object.keys(GENERATOR_BY_KIND);

/** Returns a random mutation or upload draft of `kind`, or null when the phone can make none. */
export function generateMutation(kind, memberSession, random) {
  const fields = GENERATOR_BY_KIND[kind](pickInputs(memberSession, random));
  return fields ? { kind, ...fields } : null;
}
