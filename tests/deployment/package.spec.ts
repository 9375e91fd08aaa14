import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, test as shopTest } from '../browser/support';
import { TillPage } from '../browser/support/till';

// Without what `npm run` tells its children about this checkout.
const env = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) => !/^npm_(package|lifecycle|config_(local_prefix|prefix|global_prefix))/.test(name),
  ),
);
const run = (program: string, args: string[], options = {}) =>
  execFileSync(program, args, { env, encoding: 'utf8', stdio: 'pipe', ...options });

const test = shopTest.extend({
  /** The command, from the tarball, installed outside the checkout as the guide does it. */
  installed: [
    async ({}, use) => {
      const prefix = mkdtempSync(join(tmpdir(), 'package-test-'));
      run('npm', ['pack', '--pack-destination', prefix]);
      const [tarball] = readdirSync(prefix);
      run('npm', ['install', '--global', '--prefix', prefix, '--no-audit', `./${tarball}`], { cwd: prefix });
      await use(join(prefix, 'bin/business-manager'));
      rmSync(prefix, { recursive: true });
    },
    // SQLite may have to be compiled.
    { scope: 'worker', timeout: 20 * 60_000 },
  ],
  serverCommand: ({ installed }, use) => use([installed]),
});

test('the installed command serves the app, takes a sale and backs it up', async ({
  installed,
  server,
  office,
  owner,
  secondDevice,
}) => {
  await office.addProduct({ name: 'Soap', price: 2000, stock: 10 });
  await new TillPage(owner).sell({ Soap: 3 }, { cash: 4000, mobile: 2000 });
  await expect((await secondDevice()).getByText('6,000').first()).toBeVisible();

  await server.stop();
  await server.start();
  await expect((await secondDevice()).getByText('6,000').first()).toBeVisible();

  const backup = join(server.dataDir, 'by-hand');
  run(installed, ['backup', backup], { env: { ...env, DATABASE_URL: undefined, DATA_DIR: server.dataDir } });
  expect(existsSync(backup)).toBe(true);
});

test('its help names the other commands', ({ installed }) => {
  expect(run(installed, ['--help'])).toMatch(/backup.*restore.*reset-password/s);
});
