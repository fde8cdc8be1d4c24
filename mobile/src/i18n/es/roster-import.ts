import type { rosterImport as english } from '@/i18n/en/roster-import';

export const rosterImport: typeof english = {};
