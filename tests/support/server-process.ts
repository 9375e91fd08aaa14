import { spawn } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { freePort } from '../../scripts/free-port';

export { freePort };

/** Starts a program, and waits until `isUp` says that it serves. */
export async function startProcess(command: string[], options: { env? }, isUp: () => Promise<unknown>) {
  const child = spawn(command[0], command.slice(1), { ...options, stdio: ['ignore', 'pipe', 'pipe'] });
  let output = '';
  let ended = false;
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  child.on('error', (error) => (output += error.message));
  const closed = new Promise((resolve) => child.on('close', resolve)).then(() => (ended = true));
  const stop = async (signal?: NodeJS.Signals) => void (child.kill(signal), await closed);

  const deadline = Date.now() + 60_000;
  while (!(await isUp().catch(() => false))) {
    if (ended || Date.now() > deadline) {
      await stop();
      throw new Error(`${command.join(' ')} did not start:\n${output}`);
    }
    await sleep(50);
  }
  return { stop, output: () => output };
}

/** The built server as a process of its own on loopback, never on the developer's own database. */
export async function startBuiltServer({
  dataDir,
  command = [process.execPath, require.resolve('../../dist/server/cli.js')],
  port = 0,
  env = {},
}) {
  port ||= await freePort();
  const url = `http://127.0.0.1:${port}`;
  const settings = { DATABASE_URL: undefined, HOST: '127.0.0.1', PORT: `${port}`, DATA_DIR: dataDir, ...env };
  const running = await startProcess(
    command,
    { env: { ...process.env, ...settings } },
    async () => (await fetch(`${url}/health`)).ok,
  );
  return { url, port, ...running };
}
