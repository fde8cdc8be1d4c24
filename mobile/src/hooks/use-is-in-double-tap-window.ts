import { useEffect, useState } from 'react';

const DOUBLE_TAP_WINDOW_MS = 500;

/** Returns true for `DOUBLE_TAP_WINDOW_MS` after mounting with `key`, and after each change of it. */
export function useIsInDoubleTapWindow(key: string | undefined): boolean {
  const [expiredKey, setExpiredKey] = useState<string>();
  useEffect(() => {
    if (key === undefined) return;
    const timeout = setTimeout(() => setExpiredKey(key), DOUBLE_TAP_WINDOW_MS);
    return () => clearTimeout(timeout);
  }, [key]);
  return key !== undefined && key !== expiredKey;
}
