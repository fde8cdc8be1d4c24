import type { BloodType, HealthRecord, Member, Player, Roster } from '@/api/schema';

import { findById } from './collections';
import { sortByName, sortByText } from './names';
import { isStaff } from './roles';

export const DEFAULT_LEVEL = 3;

export const EMPTY_HEALTH_FIELDS: Omit<HealthRecord, 'playerId' | 'updatedBy' | 'updatedAt'> = {
  allergies: '',
  medications: '',
  bloodType: 'unknown',
  coverage: '',
  coverageNumber: '',
};

/** Returns the active players in alphabetical order. */
export function listActivePlayers(players: readonly Player[]): Player[] {
  return sortByName(players.filter((player) => player.active));
}

export function listLinkedPlayers(roster: Roster, memberId: string): Player[] {
  const links = roster.familyLinks.filter((link) => link.memberId === memberId);
  return listActivePlayers(links.flatMap((link) => findById(roster.players, link.playerId) ?? []));
}

/** An invited member has no display name yet, and a family's roster has no emails. */
export function getMemberName(member: Pick<Member, 'displayName' | 'email'> | undefined): string {
  if (member === undefined) return '';
  return member.displayName === '' ? (member.email ?? '') : member.displayName;
}

function listCurrentMembers(members: readonly Member[]): Member[] {
  return sortByText(
    members.filter((member) => member.status !== 'deactivated'),
    getMemberName,
  );
}

export function listFamilyMembers(roster: Roster, playerId: string): Member[] {
  const links = roster.familyLinks.filter((link) => link.playerId === playerId);
  return listCurrentMembers(links.flatMap((link) => findById(roster.members, link.memberId) ?? []));
}

export function listStaffMembers(roster: Roster): Member[] {
  return listCurrentMembers(roster.members.filter((member) => isStaff(member.role)));
}

export function hasHealthNotes(record: HealthRecord | undefined): boolean {
  return record !== undefined && (record.allergies !== '' || record.medications !== '');
}

/** Returns "O−" with a true minus sign, or null when the type is unknown. */
export function formatBloodType(bloodType: BloodType): string | null {
  return bloodType === 'unknown' ? null : bloodType.replace('-', '−');
}

export function isTrialPlayer(player: Player): boolean {
  return player.birthYear === null;
}
