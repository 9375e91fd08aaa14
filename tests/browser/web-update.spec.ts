import { appendFileSync, cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { expect, expectSignedIn, goOffline, test as shopTest } from './support';

/** These tests serve a copy of the build, which they replace with a "newer" one. */
const test = shopTest.extend({
  serverCommand: async ({}, use) => {
    const copy = test.info().outputPath('dist');
    for (const part of ['server', 'web']) cpSync(`dist/${part}`, `${copy}/${part}`, { recursive: true });
    await use([process.execPath, `${copy}/server/cli.js`]);
    rmSync(copy, { recursive: true });
  },
});

async function releaseNewVersion(page: Page) {
  await page.evaluate(async () => void (await navigator.serviceWorker.ready));
  const web = test.info().outputPath('dist/web');
  appendFileSync(`${web}/index.html`, '<meta name="new-version">');
  const worker = readFileSync(`${web}/sw.js`, 'utf8');
  writeFileSync(`${web}/sw.js`, worker.replace(/(url:"index.html",revision:")/, '$1new'));
  for (const packed of ['br', 'gz']) rmSync(`${web}/sw.js.${packed}`);

  // What the app does every hour.
  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  await expect
    .poll(() => page.evaluate(async () => Boolean((await navigator.serviceWorker.ready).waiting)))
    .toBe(true);
}

const newVersion = (page: Page) => page.locator('meta[name=new-version]');

test('a new version waits for the next start, which needs no network and keeps the data', async ({
  owner,
}) => {
  await releaseNewVersion(owner);
  await expect(newVersion(owner)).toHaveCount(0);

  await goOffline(owner);
  await owner.reload();
  await expect(newVersion(owner)).toHaveCount(1);
  await expectSignedIn(owner);
});

test('opening a second tab does not swap the version under the first', async ({ owner, context }) => {
  await releaseNewVersion(owner);
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('Open in another tab')).toBeVisible();
  await expect(newVersion(second)).toHaveCount(0);
  await expect(newVersion(owner)).toHaveCount(0);
  await expectSignedIn(owner);
});
