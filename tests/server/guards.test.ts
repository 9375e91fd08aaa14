import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { sql } from 'kysely';
import { withStorage } from '@/server/storage/storage';
import { newEmail, newId, PASSWORD, serve } from './support/api';
import { product, sale } from './support/items';

const MEGABYTE = 1024 * 1024;
const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

describe('sizes', () => {
  let owner;
  beforeAll(async () => void (owner = await (await serve()).found()));

  async function posting(path, body, headers = {}) {
    const response = await fetch(owner.url + path, {
      method: 'POST',
      headers: { authorization: `Bearer ${owner.token}`, 'content-type': 'application/json', ...headers },
      body,
    });
    return `${response.status} ${(await response.json()).code}`;
  }
  const padded = (bytes) => '[]'.padEnd(bytes);
  const brotli = (text) => brotliCompressSync(text, { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } });

  test('a batch has at most 500 items', async () => {
    expect(await owner.push(...times(500, () => sale()))).toHaveLength(500);
    expect(
      await owner.outcome(
        'POST',
        '/sync',
        times(501, () => sale()),
      ),
    ).toBe('413 too_large');
    expect(await owner.outcome('POST', '/sync/hand-in', { items: times(501, () => sale()) })).toBe(
      '413 too_large',
    );
  });

  test.each([
    ['identity', (text) => text],
    ['gzip', gzipSync],
    ['br', brotli],
  ])('a batch has at most 8 MB, also in the encoding %s', async (encoding, encode) => {
    const headers = encoding === 'identity' ? {} : { 'content-encoding': encoding };
    expect(await posting('/sync', encode(padded(8 * MEGABYTE)), headers)).toBe('200 undefined');
    expect(await posting('/sync', encode(padded(8 * MEGABYTE + 1)), headers)).toBe('413 too_large');
  });

  test.each([
    ['any other body over 64 KB', '/auth/session', padded(65 * 1024), {}, '413 too_large'],
    ['deep nesting', '/sync', '['.repeat(MEGABYTE), {}, '400 too_deep'],
    ['cut-off JSON', '/sync', '[{"id":', {}, '400 invalid_input'],
    ['no body', '/sync', '', {}, '400 invalid_input'],
    ['a poisoned prototype', '/branches', '{"__proto__":{"name":"A"}}', {}, '400 invalid_input'],
    ['a form', '/branches', 'name=A', { 'content-type': 'text/plain' }, '415 invalid_input'],
    ['false gzip', '/sync', '[]', { 'content-encoding': 'gzip' }, '400 unreadable'],
    ['an unknown encoding', '/sync', '[]', { 'content-encoding': 'rot13' }, '415 unknown_encoding'],
    ['a long name', '/branches', `{"name":"${'x'.repeat(81)}"}`, {}, '422 invalid_name'],
    ['a broken address', '/held/%E0%A4%A/accept', '', {}, '400 invalid_input'],
    ['an id with a null byte', '/held/%00/accept', '', {}, '404 not_found'],
  ])('%s is refused', async (_, path, body, headers, outcome) => {
    expect(await posting(path, body, headers)).toBe(outcome);
  });

  test('brackets and quotes in a name are text, not nesting', async () => {
    const name = `\\"${'[{'.repeat(30)}'; --\\`;
    expect((await owner.ok('POST', '/branches', { name })).name).toBe(name);
  });
});

describe('rates, as a server has them by default', () => {
  let server;
  beforeAll(async () => void (server = await serve({ rateLimits: {} })));

  const from = (address, target = server) => Object.assign(target.client(), { address });
  const trying = (client, email, password) => client.outcome('POST', '/auth/session', { email, password });
  const tally = (outcomes) =>
    outcomes.reduce((counts, one) => ({ ...counts, [one]: (counts[one] ?? 0) + 1 }), {});

  test('a dozen tills behind one address sign in together and sell flat out', async () => {
    const owner = await server.found();
    const tills = await Promise.all(times(12, () => owner.again()));
    for (let round = 0; round < 10; round++) {
      await Promise.all(
        tills.map(async (till) => {
          await till.save(sale());
          await Promise.all(
            tills.map((other) => other.page(other.cursor).then(({ cursor }) => (other.cursor = cursor))),
          );
        }),
      );
    }
    expect(await owner.download()).toHaveLength(120);
  });

  test('an address gets 20 wrong passwords for an account in 15 minutes, and locks no one else out', async () => {
    const email = newEmail();
    await from('192.0.2.1').signIn(email);
    const guesser = from('192.0.2.2');
    expect(tally(await Promise.all(times(30, () => trying(guesser, email, 'a wrong guess'))))).toEqual({
      '401 wrong_password': 20,
      '429 too_many_attempts': 10,
    });
    expect(await trying(guesser, email, PASSWORD)).toBe('429 too_many_attempts');
    expect(await trying(from('192.0.2.1'), email, PASSWORD)).toBe('200');
    server.time += 15 * 60_000;
    expect(await trying(guesser, email, PASSWORD)).toBe('200');
  });

  test('all addresses together get 200', async () => {
    const email = newEmail();
    await from('192.0.2.3').signIn(email);
    const outcomes = [];
    for (let host = 0; host < 205; host++)
      outcomes.push(await trying(from(`198.51.100.${host}`), email, 'a wrong guess'));
    expect(tally(outcomes)).toEqual({ '401 wrong_password': 200, '429 too_many_attempts': 5 });
  });

  test.each([
    ['/invites/accept', '192.0.2.4'],
    ['/auth/reset', '192.0.2.5'],
  ])('codes at %s are limited in the same way', async (path, address) => {
    const guesser = from(address);
    await guesser.signIn();
    const guess = () =>
      guesser.outcome('POST', path, { email: guesser.email, code: newId(), newPassword: PASSWORD });
    expect(tally(await Promise.all(times(22, guess)))).toEqual({
      '400 wrong_code': 20,
      '429 too_many_attempts': 2,
    });
  });

  test('an address gets 120 sign-ins a minute, and cannot escape by naming another behind the proxy', async () => {
    const outcomes = await Promise.all(
      times(125, (host) => trying(from(`203.0.113.${host}, 192.0.2.6`), newEmail(), PASSWORD)),
    );
    expect(tally(outcomes)).toEqual({ '404 name_required': 120, '429 too_many_requests': 5 });
  });

  test('every request counts, with or without a token, and only a trusted proxy may name the address', async () => {
    const strict = await serve({ rateLimits: { requestsPerMinute: 3 }, trustProxy: false });
    const outcomes = await Promise.all(
      times(5, (host) => from(`192.0.2.${host}`, strict).outcome('GET', '/changes')),
    );
    expect(tally(outcomes)).toEqual({ '401 unauthorized': 3, '429 too_many_requests': 2 });
  });
});

test('a failed write is a 500 that saves nothing, and the log tells of it without a secret', async () => {
  const lines = [];
  const server = await serve({ logger: { level: 'trace', stream: { write: (line) => lines.push(line) } } });
  const owner = await server.found();
  const { code } = await owner.ok('POST', '/invites', {
    email: newEmail(),
    roleId: 'cashier',
    branchIds: ['A'],
  });
  await owner.call('POST', '/invites/accept', { code });
  await owner.call('GET', `/changes?token=${owner.token}`);
  await fetch(`${server.url}/auth/session`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: `{"password": ${PASSWORD}}`,
  });

  // The products are written after the log, so this fails half-way.
  await withStorage(server.storage, ({ db }) => sql`drop table subjects`.execute(db));
  expect(await owner.call('POST', '/sync', [product()])).toEqual({
    status: 500,
    body: { code: 'server_error', message: 'The server could not finish this. Try again.' },
  });
  expect(await owner.page()).toMatchObject({ head: 0, operations: [] });

  const log = lines.join('');
  expect(log).toMatch(/"url":"\/sync".*subjects/);
  for (const secret of [PASSWORD.slice(0, 8), owner.token, code]) expect(log).not.toContain(secret);
});
