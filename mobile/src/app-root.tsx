import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import type { DeviceServices } from '@/device/device-services';
import { DeviceServicesContext } from '@/hooks/use-device-services';

const routeContext = require.context('./app', true, /\.tsx$/);

export function AppRoot({ services }: { services: DeviceServices }): ReactNode {
  return (
    <DeviceServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </DeviceServicesContext>
  );
}
