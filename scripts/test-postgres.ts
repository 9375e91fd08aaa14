// Runs the server's tests and the scenarios on a PostgreSQL cluster of their own. Arguments go to Jest.
import { spawnSync } from 'node:child_process';
import { withPostgresCluster } from './postgres-cluster';

const DEFAULT_TESTS = ['tests/server', 'tests/system/scenarios'];

function runJest(url: string): number {
  const args = process.argv.length > 2 ? process.argv.slice(2) : DEFAULT_TESTS;
  const env = { ...process.env, TEST_DATABASE_URL: url };
  const jest = require.resolve('jest/bin/jest');
  return spawnSync(process.execPath, [jest, ...args], { env, stdio: 'inherit' }).status ?? 1;
}

withPostgresCluster(runJest).then(
  (status) => (process.exitCode = status),
  (error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
