import { defineConfig } from '@playwright/test';
import { chromiumLaunchOptions } from '../../scripts/chromium';
import browserConfig from '../../playwright.config';

export default defineConfig({
  ...browserConfig,
  testDir: '.',
  use: {
    ...browserConfig.use,
    // The proxy's certificate is self-signed, and a service worker needs it to be trusted.
    launchOptions: chromiumLaunchOptions(
      '--host-resolver-rules=MAP *.test 127.0.0.1',
      '--ignore-certificate-errors',
    ),
  },
  projects: [{ name: 'deployment' }],
});
