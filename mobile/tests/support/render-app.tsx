import path from 'node:path';

import { act, fireEvent, getMockContext, renderRouter, screen } from 'expo-router/testing-library';

import { AppProviders } from '@/components/shell/app-providers';

import { advanceTime, startApi, startPhone, TestPhone } from './test-phone';

export const APP_DIRECTORY = path.resolve(__dirname, '../../src/app');

// Importing the routes here keeps their first transform out of the first test's timeout.
const routeContext = getMockContext(APP_DIRECTORY);
for (const key of routeContext.keys()) routeContext(key);

/** Returns a phone whose app is closed. It is signed in and synced when `role` is given. */
export async function preparePhone(role?, divisionOptions?) {
  const api = startApi(divisionOptions);
  if (role === undefined) return TestPhone.create(api);
  const phone = await startPhone(api, role);
  phone.memberSession.stop();
  return phone;
}

export function advanceScreenTime(elapsedMs = 100) {
  return act(() => advanceTime(elapsedMs));
}

/** Launches the app at `initialUrl`. `overrides` replaces or adds routes. */
export async function renderApp(phone, initialUrl = '/', overrides = {}) {
  function Providers({ children }) {
    return <AppProviders services={phone.device.services}>{children}</AppProviders>;
  }
  renderRouter({ appDir: APP_DIRECTORY, overrides }, { initialUrl, wrapper: Providers });
  // The first step launches the runtime, and the second completes the screen's requests.
  await advanceScreenTime();
  await advanceScreenTime();
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceScreenTime();
}
