import { useEffect, useState } from 'react';

import type { DeviceServices } from '@/device/device-services';
import { AppRuntime } from '@/sync/app-runtime';
import { createLocalNotifier } from '@/sync/local-notifier';

interface RuntimeLaunch {
  result: AppRuntime | 'pending' | 'failed';
  retryLaunch: () => void;
}

export function useRuntimeLaunch(services: DeviceServices): RuntimeLaunch {
  const [result, setResult] = useState<RuntimeLaunch['result']>('pending');
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    const launch = AppRuntime.launch(services, createLocalNotifier).catch(() => null);
    void launch.then((runtime) => setResult(runtime ?? 'failed'));
    return () => void launch.then((runtime) => runtime?.store.getState().memberSession?.stop());
  }, [services, attemptCount]);

  return { result, retryLaunch: () => setAttemptCount(attemptCount + 1) };
}
