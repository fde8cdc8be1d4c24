import { defineConfig } from '@playwright/test';

import { ROOT_DIRECTORY } from '../dev/api-process';
import { API_PORT, API_URL, findChromium, PREVIEW_PORT, PREVIEW_URL } from './support/environment';

export default defineConfig({
  testDir: 'tests',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--font-render-hinting=none'] },
  },
  webServer: [
    {
      command: `services/api/.venv/bin/python -m dev.api --reset --workers 2 --port ${API_PORT}`,
      cwd: ROOT_DIRECTORY,
      env: { DATABASE_NAME: `ruckcall_e2e_${API_PORT}`, PUBLIC_URL: API_URL },
      url: `${API_URL}/healthz`,
    },
    {
      command: `npx sirv dev/preview/dist --single --dev --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
      cwd: ROOT_DIRECTORY,
      url: PREVIEW_URL,
    },
  ],
});
