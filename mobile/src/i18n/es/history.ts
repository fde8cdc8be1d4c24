import type { history as english } from '@/i18n/en/history';

export const history: typeof english = {};
