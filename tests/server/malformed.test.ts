import fc from 'fast-check';
import { effectsOf } from '@/domain/operations/registry';
import { openStorage } from '@/server/storage/storage';
import { items } from './fixtures/operations-v1.json';
import { newEmail, newId, PASSWORD, serve } from './support/api';
import { atEnd, dump } from './support/storage';

const SEED = 20270104;

const junk = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary', maxLength: 90 }),
  fc.integer({ min: -2, max: 3000 }),
  fc.constantFrom(
    undefined,
    null,
    '',
    '\u0000',
    '\ud800',
    'constructor',
    '__proto__',
    'x'.repeat(600),
    [],
    {},
  ),
  fc.constantFrom(0.5, 1e13 - 1, 1e13, 1e10 - 1, 2 ** 53, 1e308, -1e308),
  fc.constantFrom(
    'A',
    'ZZZ',
    'credit',
    'supplier',
    'extract',
    ...items.flatMap(({ id, path }) => [id, path]),
  ),
);

const placesIn = (value, path = []) => [
  path,
  ...(value && typeof value === 'object'
    ? Object.entries(value).flatMap(([key, inner]) => placesIn(inner, [...path, key]))
    : []),
];

function replaced(value, [key, ...rest], replacement) {
  if (key === undefined) return replacement;
  return Object.assign(Array.isArray(value) ? [...value] : { ...value }, {
    [key]: replaced(value[key], rest, replacement),
  });
}

/** A good value with junk in one place, which gets further than junk throughout. */
const spoilt = (value) =>
  fc
    .tuple(fc.constantFrom(...placesIn(value)), junk)
    .map(([place, replacement]) => replaced(value, place, replacement));

async function openShop() {
  const server = await serve();
  const owner = await server.found();
  await owner.save(...items);
  const { db } = await openStorage(server.storage);
  atEnd(() => db.destroy());
  return { owner, db, cashier: await owner.hire() };
}

function expectFailure({ status, body }) {
  expect(status).toBeLessThan(500);
  expect(body).toMatchObject({ code: expect.any(String), message: expect.any(String) });
}

test('spoilt operations are accepted whole or not at all, and every member can still download', async () => {
  const { owner, cashier } = await openShop();
  const batches = fc.array(
    fc.oneof(...items.map((item) => spoilt({ path: item.path, payload: item.payload }))),
    { maxLength: 20, size: 'max' },
  );
  let { cursor, head } = await owner.page();
  const statuses = new Set();

  await fc.assert(
    fc.asyncProperty(batches, fc.boolean(), async (batch, isOwner) => {
      const sent = batch.map((item) => ({ ...item, id: newId() }));
      const reply = await (isOwner ? owner : cashier).call('POST', '/sync', sent);
      if (reply.status !== 200) expectFailure(reply);
      const { results = [] } = reply.body;
      const accepted = results.filter(({ status }) => status === 'accepted');
      for (const { status } of results) statuses.add(status);

      const page = await owner.page(cursor);
      expect(page.operations.map(({ id, seq }) => [id, seq])).toEqual(
        accepted.map(({ id }, at) => [id, head + at + 1]),
      );
      // What the server lets in, every device must be able to post to its ledgers.
      for (const operation of page.operations) effectsOf(operation, 'TZS');
      ({ cursor, head } = page);
    }),
    { seed: SEED, numRuns: 500 },
  );
  expect(statuses).toEqual(new Set(['accepted', 'refused', 'held']));
  expect((await cashier.download()).length).toBeGreaterThan(items.length);
});

test('a spoilt request to any other endpoint is never a 500, and a refused one changes nothing', async () => {
  const { owner, cashier, db } = await openShop();
  const post = { roleId: 'cashier', branchIds: ['A'] };
  const role = { name: 'Clerk', permissions: ['sell'] };
  const business = { name: 'Duka', currency: 'TZS', timeZone: 'UTC', branchName: 'Main', deviceKey: 'key' };
  const person = await owner.again();
  const {
    copies: [copy],
  } = await owner.ok('POST', '/sync/seal', { ids: [items[0].id] });
  expect(copy).toBeDefined();
  const requests = [
    [person, 'POST /auth/session', { body: { email: newEmail(), password: PASSWORD, displayName: 'Asha' } }],
    [person, 'POST /auth/password', { body: { currentPassword: 'not the password', newPassword: PASSWORD } }],
    [person, 'POST /auth/reset', { body: { email: cashier.email, code: 'ABCD', newPassword: PASSWORD } }],
    [person, 'POST /auth/business', { body: { businessId: owner.businessId, deviceKey: 'key' } }],
    [person, 'POST /businesses', { body: business }],
    [person, 'POST /invites/accept', { body: { code: 'ABCD' } }],
    [owner, 'PATCH /business', { body: { currency: 'KES' } }],
    [owner, 'POST /branches', { body: { name: 'Market' } }],
    [owner, 'PATCH /branches/:id', { id: 'B', body: { name: 'Town', archived: true } }],
    [owner, 'POST /invites', { body: { email: newEmail(), ...post } }],
    [
      owner,
      'PATCH /members/:id',
      { id: cashier.uid, body: { displayName: 'Juma', status: 'active', ...post } },
    ],
    [owner, 'POST /members/:id/reset-code', { id: cashier.uid }],
    [owner, 'POST /roles', { body: role }],
    [owner, 'PUT /roles/:id', { id: 'manager', body: role }],
    [owner, 'DELETE /roles/:id', { id: 'cashier' }],
    [owner, 'POST /sync', { body: items[1] }],
    [owner, 'POST /sync/hand-in', { body: { items: [{ ...items[1], id: 'waiting', author: cashier.uid }] } }],
    [owner, 'POST /sync/seal', { body: { ids: [items[1].id] } }],
    [owner, 'POST /sync/unseal', { body: { copy } }],
    [owner, 'POST /held/:id/accept', { id: 'waiting' }],
    [owner, 'POST /held/:id/discard', { id: 'waiting' }],
    [owner, 'GET /changes?since=:id', { id: (await owner.page()).cursor }],
    [owner, 'GET /changes?limit=:id', { id: 10 }],
  ];
  const inAddress = (id) =>
    encodeURIComponent(typeof id === 'string' ? id.toWellFormed() : JSON.stringify(id));

  for (const [client, route, good] of requests) {
    const [method, pattern] = route.split(' ');
    let before = await dump(db);
    await fc.assert(
      fc.asyncProperty(spoilt(good), async (request) => {
        const path = pattern.replace(':id', () => inAddress(request?.id));
        const reply = await client.call(method, path, method === 'GET' ? undefined : request?.body);
        const after = await dump(db);
        if (reply.status !== 200) {
          expectFailure(reply);
          expect(after).toEqual(before);
        }
        before = after;
      }),
      { seed: SEED, numRuns: 50 },
    );
  }
}, 180_000);
