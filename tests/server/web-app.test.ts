import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { serve } from './support/api';
import { newFolder } from './support/storage';

const BUNDLE = `index-${'a1'.repeat(16)}.js`;
let server;
beforeAll(async () => {
  const webRoot = newFolder();
  const files = {
    'index.html': 'page',
    'sw.js': 'worker',
    [BUNDLE]: 'bundle',
    [`${BUNDLE}.br`]: brotliCompressSync('packed'),
  };
  for (const [name, content] of Object.entries(files)) writeFileSync(join(webRoot, name), content);
  server = await serve({ webRoot });
});

async function get(path, headers = {}) {
  const response = await fetch(server.url + path, { headers });
  return { status: response.status, text: await response.text(), ...Object.fromEntries(response.headers) };
}

test.each([
  ['/', {}, 'page', 'no-cache'],
  ['/products/01J8?tab=stock', { accept: 'text/html' }, 'page', 'no-cache'],
  ['/sw.js', {}, 'worker', 'no-cache'],
  [`/${BUNDLE}`, { 'accept-encoding': 'gzip' }, 'bundle', 'public, max-age=31536000, immutable'],
  [`/${BUNDLE}`, { 'accept-encoding': 'br' }, 'packed', 'public, max-age=31536000, immutable'],
])('%s with %j gives the %s', async (path, headers, text, caching) => {
  expect(await get(path, headers)).toMatchObject({ status: 200, text, 'cache-control': caching });
});

test('a missing file is a 404, so that no page is cached as a script', async () => {
  expect(await get(`/index-${'b2'.repeat(16)}.js`)).toMatchObject({
    status: 404,
    text: expect.stringContaining('not_found'),
  });
});

test.each(['/health', '/changes'])('%s can never act as a page, and is never stored', async (path) => {
  expect(await get(path)).toMatchObject({
    'cache-control': 'no-store',
    'content-security-policy': "default-src 'none'",
    'x-content-type-options': 'nosniff',
  });
});

test.each(['/', '/sales'])('%s has the security headers', async (path) => {
  const reply = await get(path);
  expect(reply).toMatchObject({ 'x-content-type-options': 'nosniff', 'referrer-policy': 'no-referrer' });
  expect(reply['content-security-policy']).toContain("script-src 'self' 'wasm-unsafe-eval';");
  expect(reply['content-security-policy']).not.toContain('upgrade-insecure-requests');
});
