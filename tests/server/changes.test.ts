import { serve } from './support/api';
import { basics, cancellationOf, contact, correctionOf, expense, item, product, sale } from './support/items';

let server;
let owner;
beforeAll(async () => void (server = await serve()));
beforeEach(async () => void (owner = await server.found()));

const sales = (count) => Array.from({ length: count }, () => sale());

test('pages follow each other, and only the first carries the profile', async () => {
  await owner.save(...sales(5));
  const first = await owner.page('', 3);
  const second = await owner.page(first.cursor, 3);
  expect(first).toMatchObject({ reset: false, more: true, through: 3, head: 5, profile: { deviceCode: 1 } });
  expect(second).toMatchObject({
    reset: false,
    more: false,
    through: 5,
    operations: [{ seq: 4 }, { seq: 5 }],
  });
  expect(second.profile).toBeUndefined();
  expect(await owner.page(second.cursor)).toMatchObject({ operations: [], cursor: second.cursor });
});

test.each([
  ['a branch', () => owner.ok('PATCH', '/branches/B', { name: 'Market' })],
  ['a member', () => owner.hire()],
  ['a role', () => owner.addRole([])],
  ['what is held', () => owner.ok('POST', '/sync/hand-in', { items: [sale()] })],
])('a change to %s brings the profile again, once', async (_, change) => {
  const { cursor } = await owner.page();
  await change();
  const page = await owner.page(cursor);
  expect(page).toMatchObject({ reset: false, profile: { me: { uid: owner.uid } } });
  expect((await owner.page(page.cursor)).profile).toBeUndefined();
});

test('a cursor serves any member with the same access, and is reset by other access', async () => {
  const [morning, evening] = [await owner.hire(), await owner.hire()];
  await owner.save(sale({ branchId: 'B' }), sale());
  const { cursor } = await morning.page();
  expect(await evening.page(cursor)).toMatchObject({ reset: false, operations: [] });
  await owner.ok('PATCH', `/members/${evening.uid}`, { branchIds: ['B'] });
  expect(await evening.page(cursor)).toMatchObject({
    reset: true,
    operations: [{ seq: 1 }],
    profile: { access: { branchIds: ['B'] } },
  });
});

test('an unreadable cursor, or one beyond the log, starts again from the first page', async () => {
  await owner.save(sale());
  const { cursor } = await owner.page();
  for (const stale of ['nonsense', '\u0000', cursor.replace(/1$/, '2')]) {
    expect(await owner.page(stale)).toMatchObject({ reset: true, operations: [{ seq: 1 }], profile: {} });
  }
});

test('a page of large records is cut short, and none is skipped', async () => {
  const lines = Array(1000).fill({ productId: 'soap', name: '🧼'.repeat(80), qty: 1000, price: 400 });
  await owner.save(...Array.from({ length: 15 }, () => sale({ lines })));
  const page = await owner.page();
  expect(page.more).toBe(true);
  expect(Buffer.byteLength(JSON.stringify(page.operations))).toBeLessThan(4 * 1024 * 1024);
  expect(await owner.download()).toHaveLength(15);
});

test.each([
  ['gzip, deflate, br', 'br'],
  ['gzip', 'gzip'],
  ['identity', null],
])('a client that accepts %s gets %s', async (accepted, encoding) => {
  await owner.save(...sales(20));
  const response = await fetch(`${server.url}/changes`, {
    headers: { authorization: `Bearer ${owner.token}`, 'accept-encoding': accepted },
  });
  expect(response.headers.get('content-encoding')).toBe(encoding);
  expect(response.headers.get('cache-control')).toBe('no-store');
  expect((await response.json()).operations).toHaveLength(20);
});

test.each([1, 2000])(
  "in pages of %i, a cashier gets no cost, expense, supplier or other branch's sale",
  async (limit) => {
    const cashier = await owner.hire();
    // Every figure and word that must stay away has 777 or SECRET in it.
    const costed = product({ cost: 77_700 });
    const bought = item('purchase', {
      branchId: 'A',
      supplierId: 'supplier',
      lines: [{ productId: 'soap', qty: 1000, unitCost: 177_700 }],
      note: 'SECRET',
    });
    const spent = expense({ category: 'SECRET', amount: 277_700 });
    const onCredit = sale({
      branchId: 'B',
      receiptNo: 'B-1-000777',
      customerId: 'customer',
      tenders: [{ method: 'credit', amount: 400_000 }],
    });
    const elsewhere = sale({ branchId: 'B' });
    const own = sale();
    const [cancelled, corrected] = [cancellationOf(bought), correctionOf(own)];
    await owner.save(
      ...basics(),
      contact('supplier', { set: { name: 'SECRET' }, opening: 377_700 }),
      ...[costed, bought, spent, onCredit, elsewhere, own],
      ...[cancelled, cancellationOf(spent), correctionOf(elsewhere), corrected],
    );

    const received = await cashier.download(limit);
    expect(received.map(({ id, path }) => [id, path])).toEqual([
      ['soap', 'product'],
      ['customer', 'contact'],
      [costed.id, 'product'],
      [bought.id, 'extract'],
      [onCredit.id, 'extract'],
      [own.id, 'sale'],
      [cancelled.id, 'cancel'],
      [corrected.id, 'correction'],
    ]);
    const payloads = received.map(({ payload: { recordId, derived, ...rest } }) => rest);
    expect(JSON.stringify(payloads)).not.toMatch(/777|SECRET|supplier/);
  },
);
