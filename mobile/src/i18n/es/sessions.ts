import type { sessions as english } from '@/i18n/en/sessions';

export const sessions: typeof english = {};
