import type { medical as english } from '@/i18n/en/medical';

export const medical: typeof english = {};
