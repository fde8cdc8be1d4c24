import { buildTrainingSession } from '@/sync/reducers/training-sessions';

/** Half an hour before `session-1` starts. */
export const NOW = '2027-01-16T09:30:00.000Z';
export const ALLERGY = 'Peanuts';

const PLAYER_NAMES = ['Ada', 'Ben', 'Cai', 'Dev', 'Eli'];
const ROLES = ['admin', 'head_coach', 'coach', 'family'];

/** A player's id is the name in lower case. */
export function buildPlayer(name) {
  return { id: name.toLowerCase(), name, birthYear: 2015, level: 3, position: null, active: true };
}

export function buildTeam(name, playerIds) {
  return { id: name, name, coachId: null, players: playerIds.map((playerId) => ({ playerId })) };
}

export function buildSession(overrides = {}) {
  const blocks = [
    { id: 'warm-up', title: 'Warm-up', minutes: 10 },
    { id: 'tackling', title: 'Tackling', minutes: 20 },
    { id: 'match', title: 'Match', minutes: 30 },
  ];
  const plan = { id: 'session-1', startsAt: '2027-01-16T10:00:00Z', location: 'Top pitch', blocks };
  return { ...buildTrainingSession(plan, null), ...overrides };
}

/** A member's id is the role. Ada has a health record and is the family's child. */
export function buildDivisionData({ playerNames = PLAYER_NAMES, session = {}, tour = {} } = {}) {
  return {
    roster: {
      division: {
        id: 'division-1',
        name: 'U12',
        timeZone: 'Europe/London',
        minPlayersPerTeam: 2,
        suggestionsEnabled: true,
        usesPositions: false,
        positions: [],
      },
      members: ROLES.map((role) => ({
        id: role,
        role,
        displayName: `Sam ${role}`,
        status: 'active',
      })),
      players: playerNames.map(buildPlayer),
      familyLinks: [{ memberId: 'family', playerId: 'ada' }],
      healthRecords: [
        {
          playerId: 'ada',
          coverage: 'NHS',
          coverageNumber: '',
          bloodType: 'O+',
          allergies: ALLERGY,
          medications: '',
          updatedBy: 'admin',
          updatedAt: NOW,
        },
      ],
      medicalContacts: [{ id: 'contact-1', name: 'Dr Rao', role: 'Doctor', phone: '07700 900123' }],
    },
    trainingSessions: [buildSession(session)],
    tours: [
      {
        id: 'tour-1',
        name: 'Cardiff',
        departDate: '2027-04-02',
        targetAmount: '9000.00',
        currency: 'GBP',
        documentKinds: ['Passport'],
        raisedAmount: '0.00',
        travelerCount: 1,
        responses: [{ playerId: 'ada', answer: 'yes', at: NOW }],
        receipts: [],
        documents: [],
        ...tour,
      },
    ],
  };
}
