import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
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

test.skip(({ isMobile }) => !isMobile, 'An update is the same at either width.');

const NEW_HASH = 'f'.repeat(32);
const bundleOf = (page: Page) => page.locator('script[src*="/index-"]').first().getAttribute('src');
const isCached = (page: Page, file: string) =>
  page.evaluate(async (url) => Boolean(await caches.match(url, { ignoreVary: true })), file);

/** Replaces the server's main bundle with one of another name, and lets the page find it. Gives both paths. */
async function releaseNewVersion(page: Page, server) {
  await page.evaluate(async () => void (await navigator.serviceWorker.ready));
  const oldBundle = await bundleOf(page);
  const [oldHash] = /[0-9a-f]{32}/.exec(oldBundle);
  const newBundle = oldBundle.replace(oldHash, NEW_HASH);

  await server.stop();
  const web = test.info().outputPath('dist/web');
  const edit = (file, change) => writeFileSync(web + file, change(readFileSync(web + file, 'utf8')));
  cpSync(web + oldBundle, web + newBundle);
  for (const file of [oldBundle, '/sw.js'])
    for (const packed of ['br', 'gz']) rmSync(`${web}${file}.${packed}`);
  rmSync(web + oldBundle);
  edit('/index.html', (html) => html.replace(oldHash, NEW_HASH));
  edit('/sw.js', (code) => code.replace(oldHash, NEW_HASH).replace(/(url:"index.html",revision:")/, '$1new'));
  await server.start();

  // What the app does every hour. It fails if it joins a check that began while the server was away.
  const checkForUpdate = async () => {
    const copy = await navigator.serviceWorker.ready;
    await copy.update().catch(() => {});
    return Boolean(copy.waiting);
  };
  await expect.poll(() => page.evaluate(checkForUpdate), { timeout: 60_000 }).toBe(true);
  return { oldBundle, newBundle };
}

/** Leaves the app and puts the newest worker in charge, as the browser then does in its own time. */
async function closeApp(page: Page) {
  const scopeURL = new URL('/', page.url()).href;
  const devTools = await page.context().newCDPSession(page);
  const statuses = new Map();
  devTools.on('ServiceWorker.workerVersionUpdated', ({ versions }) => {
    for (const { versionId, status } of versions) statuses.set(Number(versionId), status);
  });
  await page.goto('about:blank');
  await devTools.send('ServiceWorker.enable');
  await expect(async () => {
    await devTools.send('ServiceWorker.skipWaiting', { scopeURL });
    expect(statuses.get(Math.max(...statuses.keys()))).toBe('activated');
  }).toPass({ timeout: 30_000 });
}

test('a new version waits for the next start, which needs no network and keeps the data', async ({
  owner,
  server,
}) => {
  const { oldBundle, newBundle } = await releaseNewVersion(owner, server);
  expect(await bundleOf(owner)).toBe(oldBundle);

  await goOffline(owner);
  await server.stop();
  await owner.reload();
  await expectSignedIn(owner);
  expect(await bundleOf(owner)).toBe(newBundle);
});

test('the old version keeps its files while a tab runs it, and no longer', async ({
  owner,
  context,
  server,
}) => {
  const { oldBundle, newBundle } = await releaseNewVersion(owner, server);
  await server.stop();
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('Open in another tab')).toBeVisible();
  expect(await owner.evaluate(async (url) => (await fetch(url)).ok, oldBundle)).toBe(true);
  expect(await bundleOf(owner)).toBe(oldBundle);

  await second.close();
  await closeApp(owner);
  await owner.goto('/');
  await expectSignedIn(owner);
  expect(await bundleOf(owner)).toBe(newBundle);
  expect(await isCached(owner, oldBundle)).toBe(false);
});
