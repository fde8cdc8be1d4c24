import type { members as english } from '@/i18n/en/members';

export const members: typeof english = {};
