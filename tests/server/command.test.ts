import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { sqliteFile } from '@/server/storage/sqlite';
import { withStorage } from '@/server/storage/storage';
import { freePort } from '../support/server-process';
import { Client, serve } from './support/api';
import { buildCommand } from './support/command';
import { sale } from './support/items';
import { newFolder, newSqlite, newStorage } from './support/storage';

// A test starts up to five processes, which is slow on a busy machine.
jest.setTimeout(180_000);

let command;
beforeAll(async () => void (command = await buildCommand()));

test('it serves, prints its address, and keeps the data from one run to the next', async () => {
  const storage = await newStorage();
  const first = await command.start(storage);
  const owner = await new Client(first.url).found();
  await owner.save(sale());
  await first.stop();
  expect(first.output()).toContain(`Business Manager is running at ${first.url}\n`);
  await command.start(storage, { port: first.port });
  expect(await owner.download()).toHaveLength(1);
});

test('--help names the commands and the settings', async () => {
  const { stdout } = await command.run({}, '--help');
  for (const word of [
    'backup',
    'restore',
    'reset-password',
    'PORT',
    'HOST',
    'DATA_DIR',
    'DATABASE_URL',
    'TRUST_PROXY',
  ]) {
    expect(stdout).toContain(word);
  }
});

test('backup works beside a running server, and restore says what must be redone', async () => {
  const source = await serve();
  const owner = await source.found();
  await owner.save(sale());
  const [, file] = /^Backed up to (.*)\n$/.exec((await command.run(source.storage, 'backup')).stdout);
  expect((await command.run(source.storage, 'backup', file)).stderr).toContain('already exists');

  const target = await newStorage();
  expect(await command.run(target, 'restore', file)).toMatchObject({
    status: 0,
    stdout: expect.stringMatching(/sign in again.*deactivations.*passwords/s),
  });
  expect(await (await owner.again({ url: (await serve(target)).url })).download()).toHaveLength(1);
});

test('reset-password gives a new password and signs the account out', async () => {
  const server = await serve();
  const owner = await server.found();
  const { stdout } = await command.run(server.storage, 'reset-password', owner.email.toUpperCase());
  expect(await owner.outcome('GET', '/changes')).toBe('401 unauthorized');
  await expect(owner.again()).rejects.toThrow('wrong_password');
  expect((await owner.again({ password: / is (\S+)/.exec(stdout)[1] })).uid).toBe(owner.uid);
});

describe('one clear line for', () => {
  async function expectLine(storage, args, words) {
    const { status, stdout, stderr } = await command.run(storage, ...args);
    expect({ status, stdout, lines: stderr.trimEnd().split('\n') }).toEqual({
      status: 1,
      stdout: '',
      lines: [expect.stringContaining(words)],
    });
    return stderr;
  }

  test('a taken port', async () => {
    const { port } = new URL((await serve()).url);
    await expectLine(await newStorage(), ['--port', port], `Port ${port} on 127.0.0.1 is already in use`);
  });

  test('an unreachable database, without its password', async () => {
    const databaseUrl = `postgres://shop:hunter2@127.0.0.1:${await freePort()}/shop`;
    const line = await expectLine(
      { dataDir: newFolder(), databaseUrl },
      [],
      'Cannot open the PostgreSQL database',
    );
    expect(line).not.toContain('hunter2');
  });

  test('newer data', async () => {
    const storage = await newStorage();
    await withStorage(storage, ({ db }) => db.updateTable('installation').set({ version: 999 }).execute());
    await expectLine(storage, [], 'written by a newer release');
  });

  test('a damaged database', async () => {
    const storage = await newSqlite();
    writeFileSync(sqliteFile(storage.dataDir), 'not a database'.repeat(100));
    await expectLine(storage, [], 'file is not a database');
  });

  test('a mistyped folder, file, address, port or command', async () => {
    const dataDir = join(newFolder(), 'typo');
    await expectLine({ dataDir }, ['backup'], 'There is no database in');
    await expectLine({ dataDir }, ['restore', join(dataDir, 'gone')], 'There is no file');
    await expectLine({ dataDir }, ['--port', 'eighty'], 'A port is a number');
    await expectLine({ dataDir }, ['bakup'], 'too many arguments');
    expect(existsSync(dataDir)).toBe(false);
    await expectLine(
      (await serve()).storage,
      ['reset-password', 'nobody@example.com'],
      'There is no account',
    );
  });
});
