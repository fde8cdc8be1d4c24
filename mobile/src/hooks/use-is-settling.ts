import { useEffect, useState } from 'react';

const DOUBLE_TAP_WINDOW_MS = 500;

/** Returns true for a moment after mounting with `key`, and after each change of it. */
export function useIsSettling(key: string | undefined): boolean {
  const [settledKey, setSettledKey] = useState<string>();
  useEffect(() => {
    if (key === undefined) return;
    const timeout = setTimeout(() => setSettledKey(key), DOUBLE_TAP_WINDOW_MS);
    return () => clearTimeout(timeout);
  }, [key]);
  return key !== settledKey;
}
