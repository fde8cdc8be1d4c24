import type { Language } from '@/api/schema';
import { getDeviceLanguage } from '@/i18n/formatter';

import { useRuntimeState } from './use-runtime';

export function useLanguage(): Language {
  return useRuntimeState((state) => state.preferences.language) ?? getDeviceLanguage();
}
