import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { chownSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { globSync } from 'tinyglobby';
import { freePort } from './free-port';

/** PostgreSQL refuses to run as root. Debian's package brings an account for it. */
function clusterAccount(): { uid?: number; gid?: number } {
  if (process.getuid?.() !== 0) return {};
  const id = (option: string) => Number(execFileSync('id', [option, 'postgres'], { encoding: 'utf8' }));
  return { uid: id('-u'), gid: id('-g') };
}

/** Gives `work` the URL of a new PostgreSQL cluster on loopback, which is removed afterwards. */
export async function withPostgresCluster<Result>(
  work: (url: string) => Result | Promise<Result>,
): Promise<Result> {
  const initdb = globSync('*/bin/initdb', { cwd: '/usr/lib/postgresql', absolute: true }).sort().at(-1);
  if (!initdb)
    throw new Error('PostgreSQL is not installed. On Debian or Ubuntu: apt-get install postgresql');
  const account = clusterAccount();
  const folder = mkdtempSync(join(tmpdir(), 'test-postgres-'));
  const [cluster, passwordFile] = [join(folder, 'cluster'), join(folder, 'password')];
  const password = randomBytes(16).toString('hex');
  writeFileSync(passwordFile, password);
  chownSync(folder, account.uid ?? -1, account.gid ?? -1);
  const run = (program: string, ...args: string[]) =>
    execFileSync(join(dirname(initdb), program), ['-D', cluster, ...args], { ...account, cwd: folder });

  // Ctrl-C reaches the child processes as well, and this one stays to stop the cluster.
  process.on('SIGINT', () => {});
  const port = await freePort();
  try {
    const login = ['-U', 'postgres', '-A', 'scram-sha-256', '--pwfile', passwordFile];
    run('initdb', ...login, '-E', 'UTF8', '--locale=C', '--no-sync');
    const settings = `-p ${port} -h 127.0.0.1 -k ${folder} -c max_connections=300`;
    run('pg_ctl', 'start', '--wait', '-l', join(folder, 'log'), '-o', settings);
    try {
      return await work(`postgres://postgres:${password}@127.0.0.1:${port}/postgres`);
    } finally {
      run('pg_ctl', 'stop', '--wait', '-m', 'immediate');
    }
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
}
