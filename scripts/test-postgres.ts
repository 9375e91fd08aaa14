// Runs the server's tests and the scenarios on a PostgreSQL cluster of their own. Arguments go to Jest.
import { execFileSync, spawnSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { chownSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { globSync } from 'tinyglobby';
import { freePort } from './free-port';

const DEFAULT_TESTS = ['tests/server', 'tests/system/scenarios'];

/** PostgreSQL refuses to run as root. Debian's package brings an account for it. */
function clusterAccount(): { uid?: number; gid?: number } {
  if (process.getuid?.() !== 0) return {};
  const id = (option: string) => Number(execFileSync('id', [option, 'postgres'], { encoding: 'utf8' }));
  return { uid: id('-u'), gid: id('-g') };
}

async function main(): Promise<number> {
  const initdb = globSync('*/bin/initdb', { cwd: '/usr/lib/postgresql', absolute: true }).sort().at(-1);
  if (!initdb) {
    console.error('PostgreSQL is not installed. On Debian or Ubuntu: apt-get install postgresql');
    return 1;
  }
  const account = clusterAccount();
  const folder = mkdtempSync(join(tmpdir(), 'test-postgres-'));
  const [cluster, passwordFile] = [join(folder, 'cluster'), join(folder, 'password')];
  const password = randomBytes(16).toString('hex');
  writeFileSync(passwordFile, password);
  chownSync(folder, account.uid ?? -1, account.gid ?? -1);
  const run = (program: string, ...args: string[]) =>
    execFileSync(join(dirname(initdb), program), ['-D', cluster, ...args], { ...account, cwd: folder });

  // Ctrl-C reaches Jest as well, and this process stays to stop the cluster.
  process.on('SIGINT', () => {});
  const port = await freePort();
  try {
    run(
      'initdb',
      '-U',
      'postgres',
      '-A',
      'scram-sha-256',
      '--pwfile',
      passwordFile,
      '-E',
      'UTF8',
      '--locale=C',
      '--no-sync',
    );
    const settings = `-p ${port} -h 127.0.0.1 -k ${folder} -c max_connections=300`;
    run('pg_ctl', 'start', '--wait', '-l', join(folder, 'log'), '-o', settings);
    try {
      const args = process.argv.length > 2 ? process.argv.slice(2) : DEFAULT_TESTS;
      const env = {
        ...process.env,
        TEST_DATABASE_URL: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`,
      };
      return (
        spawnSync(process.execPath, [require.resolve('jest/bin/jest'), ...args], { env, stdio: 'inherit' })
          .status ?? 1
      );
    } finally {
      run('pg_ctl', 'stop', '--wait', '-m', 'immediate');
    }
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
}

void main().then((status) => (process.exitCode = status));
