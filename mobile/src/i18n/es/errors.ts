import type { errors as english } from '@/i18n/en/errors';

export const errors: typeof english = {};
