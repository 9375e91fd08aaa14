import { serve } from './support/api';
import { sale } from './support/items';
import { listenAs, next } from './support/sockets';

let server;
beforeAll(async () => void (server = await serve()));

test('a business hears of its own changes, with no data, and of nothing else', async () => {
  const [owner, stranger] = [await server.found(), await server.found()];
  const [own, other] = [await listenAs(owner), await listenAs(stranger)];
  const nudged = next(own, 'changed');
  await owner.save(sale());
  expect(await nudged).toEqual([]);

  // Neither a refusal nor a read is a change. Signing out sends one last nudge, after any that were on their way.
  await stranger.push(sale({ tenders: [] }));
  await stranger.page();
  const dropped = next(other, 'disconnect');
  await stranger.ok('DELETE', '/auth/session');
  await dropped;
  expect(other.heard).toEqual([['changed']]);
});

test("a deactivated member's device is nudged, cut off, and not let in again", async () => {
  const owner = await server.found();
  const cashier = await owner.hire();
  const socket = await listenAs(cashier);
  const dropped = next(socket, 'disconnect');
  await owner.setStatus(cashier, 'deactivated');
  await dropped;
  expect(socket.heard).toContainEqual(['changed']);
  await expect(listenAs(cashier)).rejects.toThrow('member_deactivated');
});

test.each([undefined, 'invented', { length: 1 }])('the token %p cannot listen', async (token) => {
  await expect(listenAs({ url: server.url, token })).rejects.toThrow('unauthorized');
});
