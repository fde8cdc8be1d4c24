import { createContext, use } from 'react';

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

/** Null hides the current toast. */
type ShowToast = (toast: Toast | null) => void;

export const ShowToastContext = createContext<ShowToast>(() => undefined);

export function useShowToast(): ShowToast {
  return use(ShowToastContext);
}
