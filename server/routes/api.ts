import { constants } from 'node:zlib';
import compress from '@fastify/compress';
import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { rejection } from '../failure';
import { accountRoutes } from './accounts';
import { businessRoutes } from './business';
import { logRoutes } from './log';

export async function api(app: FastifyInstance, { context }: { context: Context }): Promise<void> {
  await app.register(rateLimit, {
    global: false,
    max: context.rateLimits.requestsPerMinute,
    timeWindow: 60_000,
    errorResponseBuilder: () => rejection('too_many_requests'),
  });
  await app.register(compress, {
    encodings: ['br', 'gzip'],
    // Bodies are unpacked where they are parsed, which stops at the size limit.
    globalDecompression: false,
    // The default levels take many times as long, and a page comes out hardly smaller.
    brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 2 } },
    zlibOptions: { level: 3 },
  });
  // As a hook of the whole API it runs before a route looks its token up.
  app.addHook('onRequest', app.rateLimit());
  app.addHook('onRequest', async (_, reply) => void reply.header('cache-control', 'no-store'));

  app.get('/health', async () => {
    await context.db.selectFrom('installation').select('version').execute();
    return { status: 'ok' };
  });
  accountRoutes(app, context);
  businessRoutes(app, context);
  logRoutes(app, context);
}
