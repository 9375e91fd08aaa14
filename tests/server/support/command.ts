import { execFile } from 'node:child_process';
import { join, resolve } from 'node:path';
import { buildServer } from '../../../scripts/build/server';
import { startBuiltServer } from '../../support/server-process';
import { atEnd, newFolder } from './storage';

/** Bundles the `business-manager` command as a release does, and gives ways to run it. */
export async function buildCommand() {
  const folder = newFolder();
  await buildServer(folder);
  const file = join(folder, 'cli.js');
  const envOf = ({ dataDir, databaseUrl }) => ({
    NODE_PATH: resolve('node_modules'),
    HOST: '127.0.0.1',
    DATA_DIR: dataDir,
    DATABASE_URL: databaseUrl,
  });
  return {
    run: (storage, ...args) =>
      new Promise((done) =>
        execFile(
          process.execPath,
          [file, ...args],
          { env: envOf(storage), timeout: 30_000 },
          (error, stdout, stderr) => done({ status: error ? error.code : 0, stdout, stderr }),
        ),
      ),
    /** `prefix` is a program that runs the command, such as one that sets a limit. */
    async start(storage, { port = 0, prefix = [] } = {}) {
      const command = [...prefix, process.execPath, file];
      const server = await startBuiltServer({ dataDir: storage.dataDir, command, port, env: envOf(storage) });
      atEnd(() => server.stop());
      return server;
    },
  };
}
