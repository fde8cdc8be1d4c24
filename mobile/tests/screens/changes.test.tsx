import { screen } from 'expo-router/testing-library';

import { en } from '@/i18n/en';
import { preparePhone, pressControl, renderApp } from '@tests/support/render-app';

it('offers to check for updates when nothing is waiting', async () => {
  await renderApp(await preparePhone('coach'), '/changes');

  expect(screen.getByRole('button', { name: en.changes.checkForUpdates })).toBeOnTheScreen();
});

it('offers to send a change that is waiting', async () => {
  const phone = await preparePhone('coach');
  phone.api.isOffline = true;
  await renderApp(phone, '/sessions/session-1/attendance');
  await pressControl(/^Ada:/);

  await pressControl(/1 change saved/);

  expect(screen.getByRole('button', { name: en.changes.sendNow })).toBeOnTheScreen();
});
