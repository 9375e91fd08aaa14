import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import { startBuiltServer } from '../../support/server-process';

interface Fixtures {
  /** How to start the server, for a test of another copy than the one in dist/. */
  serverCommand: string[] | undefined;
  /** The built server on an empty database of this test's own. */
  server: { dataDir: string; url: string; port: number; stop(): Promise<void>; start(): Promise<void> };
  /** Uncaught errors and requests to other hosts. A test fails unless it leaves this empty. */
  faults: string[];
  /** A blank page in another browser profile of the same size: a device that has never seen the app. */
  newDevice(): Promise<Page>;
}

function watchForFaults(context: BrowserContext, faults: string[]) {
  const check = (address: string) => {
    const url = new URL(address);
    const ours = /^127\.0\.0\.1$|\.test$/.test(url.hostname);
    if (/^(http|ws)s?:$/.test(url.protocol) && !ours) faults.push(`Request to another host: ${url}`);
  };
  context.on('request', (request) => check(request.url()));
  context.on('page', (page) => page.on('websocket', (socket) => check(socket.url())));
  context.on('weberror', (error) => faults.push(`Uncaught: ${error.error().stack}`));
  // The server's content security policy stops such a request before it is made.
  context.on('console', (message) => {
    if (message.text().includes('Content Security Policy')) faults.push(message.text());
  });
}

export const browserTest = base.extend<Fixtures>({
  serverCommand: [undefined, { option: true }],
  server: async ({ serverCommand: command }, use) => {
    const dataDir = mkdtempSync(join(tmpdir(), 'browser-test-'));
    let running = await startBuiltServer({ dataDir, command });
    const { url, port } = running;
    const start = async () => void (running = await startBuiltServer({ dataDir, command, port }));
    await use({ dataDir, url, port, start, stop: () => running.stop() });
    await running.stop();
    rmSync(dataDir, { recursive: true });
  },
  baseURL: ({ server }, use) => use(server.url),
  faults: async ({}, use) => {
    const faults: string[] = [];
    await use(faults);
    expect(faults).toEqual([]);
  },
  context: async ({ context, faults }, use) => {
    watchForFaults(context, faults);
    await use(context);
  },
  newDevice: async ({ browser, faults }, use) => {
    const opened: BrowserContext[] = [];
    await use(async () => {
      const context = await browser.newContext();
      opened.push(context);
      watchForFaults(context, faults);
      return context.newPage();
    });
    await Promise.all(opened.map((context) => context.close()));
  },
});
