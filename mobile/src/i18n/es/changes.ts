import type { changes as english } from '@/i18n/en/changes';

export const changes: typeof english = {};
