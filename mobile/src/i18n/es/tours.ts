import type { tours as english } from '@/i18n/en/tours';

export const tours: typeof english = {};
