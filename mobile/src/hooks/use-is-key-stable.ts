import { useEffect, useState } from 'react';

/** Returns whether `key` is defined and has kept its value for `delayMs`. */
export function useIsKeyStable(key: string | undefined, delayMs: number): boolean {
  const [stableKey, setStableKey] = useState<string | null>(null);
  useEffect(() => {
    if (key === undefined) return;
    const timeout = setTimeout(() => setStableKey(key), delayMs);
    return () => clearTimeout(timeout);
  }, [key, delayMs]);
  return key === stableKey;
}
