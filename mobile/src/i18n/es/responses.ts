import type { responses as english } from '@/i18n/en/responses';

export const responses: typeof english = {};
