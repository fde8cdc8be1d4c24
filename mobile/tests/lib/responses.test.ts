import { countResponses } from '@/lib/responses';

import { buildSessionWithRoster } from './factories';

describe('countResponses', () => {
  it('counts the players who are coming, not coming and pending', () => {
    const { session, roster } = buildSessionWithRoster({
      unassigned: [
        ...Array(12).fill({ answer: 'yes' }),
        ...Array(3).fill({ answer: 'no' }),
        ...Array(5).fill({ answer: 'pending' }),
      ],
    });

    expect(countResponses(roster.players, session.responses)).toEqual({
      yes: 12,
      no: 3,
      pending: 5,
    });
  });

  it.each(['yes', 'no', 'pending'] as const)('excludes an inactive player from %s', (answer) => {
    const { session, roster } = buildSessionWithRoster({ unassigned: [{ answer, active: false }] });

    expect(countResponses(roster.players, session.responses)[answer]).toBe(0);
  });
});
