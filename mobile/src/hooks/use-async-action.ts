import { useRef, useState } from 'react';

interface AsyncAction<Parameters extends unknown[]> {
  /** Does nothing while a run is in progress. */
  runAction: (...parameters: Parameters) => void;
  isRunning: boolean;
  /** The failure of the last run, or null. */
  error: unknown;
}

export function useAsyncAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<unknown>,
  onError?: (error: unknown) => void,
): AsyncAction<Parameters> {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState<unknown>(null);

  function runAction(...parameters: Parameters): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    setError(null);
    action(...parameters)
      .catch((failure: unknown) => {
        setError(failure);
        onError?.(failure);
      })
      .finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      });
  }

  return { runAction, isRunning, error };
}
