import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { buildServer, THROWAWAY } from '@/server/server';

const STATEMENT = Object.getPrototypeOf(new Sqlite(':memory:').prepare('SELECT 1'));

/** The real server on a file, reached without sockets, that can die before any one of its SQL statements. */
export class FragileServer {
  time = 0;
  private readonly dataDir = mkdtempSync(join(tmpdir(), 'simulation-'));
  private app;

  async start() {
    this.app = await buildServer({
      ...THROWAWAY,
      dataDir: this.dataDir,
      durable: false,
      now: () => this.time,
    });
    return this;
  }

  deliver = async ({ method, path, token, body }) => {
    const headers = {
      ...(token !== undefined && { authorization: `Bearer ${token}` }),
      ...(body !== undefined && { 'content-type': 'application/json' }),
    };
    const reply = await this.app.inject({ method, url: path, headers, payload: body });
    return { status: reply.statusCode, body: reply.body === '' ? undefined : reply.json() };
  };

  /** Serves a request up to one of its statements, loses everything uncommitted, and starts again. */
  async crashDuring(request, statements) {
    const { run, all } = STATEMENT;
    const { dataDir } = this;
    let left = statements;
    const mortal = (execute) =>
      function (...params) {
        const isServer = this.database.name.startsWith(dataDir);
        if (isServer && left-- <= 0 && this.source !== 'rollback') throw new Error('the server died');
        return execute.apply(this, params);
      };
    Object.assign(STATEMENT, { run: mortal(run), all: mortal(all) });
    try {
      await this.deliver(request);
    } finally {
      Object.assign(STATEMENT, { run, all });
    }
    await this.app.close();
    await this.start();
  }

  async destroy() {
    await this.app.close();
    rmSync(this.dataDir, { recursive: true, force: true });
  }
}
