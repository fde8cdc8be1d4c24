import { expect } from '@playwright/test';

import { PREVIEW_URL, PRODUCTION_API_PORT } from '../support/environment';
import { test } from '../support/fixtures';
import { getFirstLink } from '../support/mailbox';
import { buildStorageState, completeWelcome } from '../support/phone';
import { startProductionServer } from '../support/production-server';
import { startSmtpServer } from '../support/smtp-server';

// The production entry has no CORS, so the preview reaches it through its own origin.
const PROXY_URL = `${PREVIEW_URL}/api`;

let smtpServer;
let server;

test.beforeAll(async () => {
  smtpServer = await startSmtpServer();
  server = await startProductionServer({ smtpServer, port: PRODUCTION_API_PORT });
});

test.afterAll(async () => {
  await server?.stop();
  await smtpServer?.stop();
});

test('create-division emails a link that signs the first admin in', async ({ openPhone }) => {
  const phone = await openPhone(null, { storageState: buildStorageState(PROXY_URL) });
  await phone.route(`${PROXY_URL}/**`, (route) =>
    route.continue({ url: route.request().url().replace(PROXY_URL, server.url) }),
  );

  await server.runCommand([
    'create-division',
    '--name=U14',
    '--time-zone=Europe/London',
    '--language=en',
    '--admin-email=first.admin@example.com',
  ]);
  await expect.poll(() => smtpServer.messages).toHaveLength(1);
  await phone.goto(getFirstLink(smtpServer.messages[0]).href);
  const deepLink = await phone.getByRole('link', { name: 'Open Ruckcall' }).getAttribute('href');
  await phone.goto(deepLink.replace('ruckcall://', '/'));
  await completeWelcome(phone);

  await expect(phone.getByRole('heading', { name: 'Let’s set up U14' })).toBeVisible();
});
