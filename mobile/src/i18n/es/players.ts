import type { players as english } from '@/i18n/en/players';

export const players: typeof english = {};
