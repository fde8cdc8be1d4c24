import { defineConfig } from '@playwright/test';

import testConfig from '../playwright.config';

export default defineConfig({
  ...testConfig,
  testDir: '.',
  timeout: 600_000,
  projects: [
    { name: 'en' },
    { name: 'es', use: { locale: 'es-AR', viewport: { width: 320, height: 640 } } },
  ],
});
