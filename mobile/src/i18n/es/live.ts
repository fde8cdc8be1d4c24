import type { live as english } from '@/i18n/en/live';

export const live: typeof english = {};
