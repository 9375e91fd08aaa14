import { Client, until } from './support/api';
import { buildCommand } from './support/command';
import { sale, voidOf } from './support/items';
import { listenAs, next } from './support/sockets';
import { CLUSTER_URL, newPostgres, queryCluster } from './support/storage';

(CLUSTER_URL ? describe : describe.skip)('two processes on one PostgreSQL database', () => {
  let storage;
  let servers;
  let here;
  let there;
  beforeAll(async () => {
    const command = await buildCommand();
    storage = await newPostgres();
    // Together, so that both find the database empty.
    servers = await Promise.all([command.start(storage), command.start(storage)]);
  });
  beforeEach(async () => {
    here = await new Client(servers[0].url).found();
    there = await here.again({ url: servers[1].url });
  });

  test('keep one log without gaps, and a reader that follows it misses nothing', async () => {
    const shared = Array.from({ length: 40 }, () => sale());
    let isSelling = true;
    const selling = Promise.all(
      shared.flatMap((made) => [here, there].map((client) => client.push(sale(), made, voidOf(made)))),
    ).finally(() => (isSelling = false));
    const followed = [];
    for (let cursor = '', isLast = false; !isLast;) {
      isLast = !isSelling;
      const page = await there.page(cursor);
      followed.push(...page.operations);
      cursor = page.cursor;
    }
    expect((await selling).flat().filter((outcome) => outcome === 'refused already_voided')).toHaveLength(40);
    expect(followed.map(({ seq }) => seq)).toEqual(Array.from({ length: 160 }, (_, at) => at + 1));
  });

  test("nudge each other's devices, and cut off a token that the other revoked", async () => {
    const socket = await listenAs(there);
    await Promise.all([next(socket, 'changed'), here.save(sale())]);
    const cashier = await (await here.hire()).again({ url: there.url });
    await Promise.all([next(await listenAs(cashier), 'disconnect'), here.setStatus(cashier, 'deactivated')]);
    expect(await cashier.outcome('GET', '/changes')).toBe('403 member_deactivated');
  });

  test('share the count of wrong passwords', async () => {
    const guessing = (client) =>
      client.outcome('POST', '/auth/session', { email: here.email, password: 'a wrong guess' });
    for (let guess = 0; guess < 20; guess++) await guessing(here);
    expect(await guessing(there)).toBe('429 too_many_attempts');
  });

  test('carry on, nudges included, after the database drops every connection under load', async () => {
    const socket = await listenAs(there);
    const made = Array.from({ length: 60 }, () => sale());
    const selling = Promise.all(made.map((one) => here.outcome('POST', '/sync', one)));
    await next(socket, 'changed');
    await queryCluster('select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = $1', [
      new URL(storage.databaseUrl).pathname.slice(1),
    ]);
    await selling;
    await until(async () => (await here.outcome('POST', '/sync', made)) === '200');
    expect(await here.download()).toHaveLength(60);

    const heard = socket.heard.length;
    await until(async () => (await here.save(sale())) && socket.heard.length > heard);
  });
});
