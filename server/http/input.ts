import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { parseFields, recordId } from '@/domain/fields';
import { reject, rejection } from '../failure';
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

export function acceptOnlyJson(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body: string, done) => {
    if (body === '') done(null, undefined);
    else if (isTooDeep(body)) done(rejection('too_deep'));
    else void parseJson(request, body, done);
  });
}

export const bodyOf = <Schema extends z.ZodType>(request: FastifyRequest, schema: Schema): z.output<Schema> =>
  parseFields(schema, request.body);

/** The `:id` in the path. */
export const idOf = (request: FastifyRequest): string =>
  recordId.safeParse((request.params as { id?: string }).id).data ?? reject('not_found');
