import type { teams as english } from '@/i18n/en/teams';

export const teams: typeof english = {};
