import { createContext, use } from 'react';

import type { Api } from './client';

export const ApiContext = createContext<Api | null>(null);

/** Returns the client of the signed-in member. */
export function useApi(): Api {
  const api = use(ApiContext);
  if (api === null) throw new Error('useApi requires an ApiContext provider');
  return api;
}
