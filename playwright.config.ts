import { defineConfig } from '@playwright/test';
import { chromiumLaunchOptions } from './scripts/chromium';

export default defineConfig({
  testDir: 'tests/browser',
  testMatch: '**/*.{spec,test}.ts',
  // Each worker runs a Chromium and a server. `--workers 2` is quicker on a machine with cores to spare.
  workers: 1,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    // Any name under .test is this machine, so that a test can open the app as if from another one.
    launchOptions: chromiumLaunchOptions('--host-resolver-rules=MAP *.test 127.0.0.1'),
    actionTimeout: 20_000,
    locale: 'en-GB',
    timezoneId: 'Africa/Dar_es_Salaam',
    // Everything else, such as the camera and notifications, is denied until a test grants it.
    permissions: ['clipboard-read', 'clipboard-write'],
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'phone', use: { viewport: { width: 360, height: 740 }, hasTouch: true, isMobile: true } },
    { name: 'desktop', use: { viewport: { width: 1440, height: 900 } } },
  ],
});
