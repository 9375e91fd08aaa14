import { RATE_LIMITS } from '@/server/limits';
import { expect, expectSignedIn, goOffline, OWNER_EMAIL, signIn, test as shopTest } from '../browser/support';
import { PASSWORD } from '../support/headless-device';
import { startNginx } from './nginx';

const test = shopTest.extend({
  nginx: async ({ server }, use) => {
    const nginx = await startNginx(test.info().outputPath('nginx'), server.url);
    await use(nginx);
    await nginx.stop();
  },
});

test('plain HTTP is sent on to HTTPS', async ({ nginx }) => {
  const reply = await fetch(`http://127.0.0.1:${nginx.plainPort}/records`, { redirect: 'manual' });
  expect([reply.status, reply.headers.get('location')]).toEqual([301, 'https://127.0.0.1/records']);
});

test('a browser signs in, is nudged about a sale, and then starts offline', async ({
  nginx,
  office,
  page,
}) => {
  const frames = [];
  page.on('websocket', (socket) => socket.on('framereceived', ({ payload }) => frames.push(payload)));
  const soap = await office.addProduct({ name: 'Soap', price: 2000 });
  await page.goto(nginx.url);
  await signIn(page, OWNER_EMAIL);
  // Socket.IO's "connected".
  await expect.poll(() => frames).toContainEqual(expect.stringMatching(/^40/));

  await office.sell([[soap, 3]], { cash: 6000 });
  await expect.poll(() => frames).toContain('42["changed"]');
  await expect(page.getByText('6,000').first()).toBeVisible();

  await goOffline(page);
  await page.reload();
  await expectSignedIn(page);
});

test('a batch of almost 8 MB reaches the server', async ({ nginx }) => {
  const reply = await nginx.call({ method: 'POST', path: '/sync', body: ['x'.repeat(8_000_000)] });
  // The server's own answer to a caller without a token, not the proxy's "too large".
  expect(reply).toMatchObject({ status: 401, body: { code: expect.any(String) } });
});

test('wrong passwords lock out the address that they came from, and no other', async ({ nginx, office }) => {
  const signInFrom = async (from, password, headers = {}) =>
    (
      await nginx.call({
        method: 'POST',
        path: '/auth/session',
        body: { email: OWNER_EMAIL, password },
        from,
        headers,
      })
    ).status;

  for (let tries = 0; tries < RATE_LIMITS.guessesPerAddress; tries++) {
    expect(await signInFrom('127.0.0.2', 'not the password')).toBe(401);
  }
  expect(await signInFrom('127.0.0.2', PASSWORD)).toBe(429);
  expect(await signInFrom('127.0.0.2', PASSWORD, { 'x-forwarded-for': '127.0.0.9' })).toBe(429);
  expect(await signInFrom('127.0.0.3', PASSWORD)).toBe(200);
});
