import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { AppRoot } from '@/app-root';
import { createDeviceServices } from '@/device/create-device-services';

const services = createDeviceServices();

function App(): ReactNode {
  return <AppRoot services={services} />;
}

registerRootComponent(App);
