import { promisify } from 'node:util';
import { brotliDecompress, gunzip } from 'node:zlib';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { parseFields, recordId } from '@/domain/fields';
import { reject } from '../failure';
import { SIZE_LIMITS } from '../limits';

/** Counts brackets outside strings, so that a body is refused before anything is built from it. */
function isTooDeep(json: string): boolean {
  let depth = 0;
  let inString = false;
  for (let at = 0; at < json.length; at++) {
    const character = json[at];
    if (inString && character === '\\') at++;
    else if (character === '"') inString = !inString;
    else if (inString) continue;
    else if (character === ']' || character === '}') depth--;
    else if ((character === '[' || character === '{') && ++depth > SIZE_LIMITS.nesting) return true;
  }
  return false;
}

const unpackers = new Map([
  ['gzip', promisify(gunzip)],
  ['br', promisify(brotliDecompress)],
]);

async function unpack({ headers, routeOptions }: FastifyRequest, body: Buffer): Promise<Buffer> {
  const { 'content-encoding': encoding = 'identity' } = headers;
  if (encoding === 'identity') return body;
  const unpacker = unpackers.get(encoding) ?? reject('unknown_encoding');
  return unpacker(body, { maxOutputLength: routeOptions.bodyLimit }).catch((error) =>
    reject(error.code === 'ERR_BUFFER_TOO_LARGE' ? 'too_large' : 'unreadable'),
  );
}

export function acceptOnlyJson(app: FastifyInstance): void {
  const parseJson = promisify(app.getDefaultJsonParser('error', 'error'));
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(
    'application/json',
    { parseAs: 'buffer' },
    async (request: FastifyRequest, body: Buffer) => {
      const json = (await unpack(request, body)).toString();
      if (isTooDeep(json)) reject('too_deep');
      return json === '' ? undefined : parseJson(request, json);
    },
  );
}

export const bodyOf = <Schema extends z.ZodType>(request: FastifyRequest, schema: Schema): z.output<Schema> =>
  parseFields(schema, request.body);

/** The `:id` in the path. */
export const idOf = (request: FastifyRequest): string =>
  recordId.safeParse((request.params as { id?: string }).id).data ?? reject('not_found');
