import { createContext, use } from 'react';

import type { DeviceServices } from '@/device/device-services';

export const DeviceServicesContext = createContext<DeviceServices | null>(null);

export function useDeviceServices(): DeviceServices {
  const services = use(DeviceServicesContext);
  if (services === null) {
    throw new Error('useDeviceServices requires a DeviceServicesContext provider');
  }
  return services;
}
