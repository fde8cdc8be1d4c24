import type { Role } from '@/api/schema';

export const ROLES: readonly Role[] = ['admin', 'head_coach', 'coach', 'family'];

export function isAdmin(role: Role): boolean {
  return role === 'admin';
}

/** A manager plans sessions, builds teams and reviews receipts. */
export function isManager(role: Role): boolean {
  return role === 'admin' || role === 'head_coach';
}

export function isStaff(role: Role): boolean {
  return role !== 'family';
}
