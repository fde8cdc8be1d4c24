import {
  getMemberName,
  listFamilyMembers,
  listLinkedPlayers,
  listStaffMembers,
} from '@/lib/roster';

import { buildPlayer, buildRoster, listIds } from './factories';

describe('a roster', () => {
  const roster = buildRoster({
    players: [
      buildPlayer({ id: 'ana' }),
      buildPlayer({ id: 'ben', active: false }),
      buildPlayer({ id: 'cai' }),
    ],
    members: [
      { id: 'sam', displayName: 'Sam', role: 'coach', status: 'active' },
      { id: 'jo', displayName: 'Jo', role: 'family', status: 'invited' },
      { id: 'pat', displayName: 'Pat', role: 'coach', status: 'deactivated' },
    ],
    familyLinks: [
      { memberId: 'sam', playerId: 'ana' },
      { memberId: 'sam', playerId: 'ben' },
      { memberId: 'jo', playerId: 'ana' },
      { memberId: 'pat', playerId: 'ana' },
    ],
  });

  it("lists a member's active linked players", () => {
    expect(listIds(listLinkedPlayers(roster, 'sam'))).toEqual(['ana']);
  });

  it("lists a player's family in any role, without deactivated members", () => {
    expect(listIds(listFamilyMembers(roster, 'ana'))).toEqual(['jo', 'sam']);
  });

  it('lists the staff without deactivated members', () => {
    expect(listIds(listStaffMembers(roster))).toEqual(['sam']);
  });
});

describe('getMemberName', () => {
  it('falls back to the email of a member with no display name', () => {
    expect(getMemberName({ displayName: '', email: 'jo@example.com' })).toBe('jo@example.com');
  });
});
