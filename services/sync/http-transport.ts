import type { Transport } from '../ports';

const TIMEOUT_MS = 45_000;

export const httpTransport =
  (serverUrl: () => string): Transport =>
  async ({ method, path, token, body }) => {
    const abort = new AbortController();
    const timer = setTimeout(() => abort.abort(), TIMEOUT_MS);
    try {
      const response = await fetch(serverUrl() + path, {
        method,
        headers: {
          ...(token !== undefined && { authorization: `Bearer ${token}` }),
          ...(body !== undefined && { 'content-type': 'application/json' }),
        },
        body,
        signal: abort.signal,
      });
      const isJson = response.headers.get('content-type')?.includes('json');
      return { status: response.status, body: isJson ? await response.json() : undefined };
    } finally {
      clearTimeout(timer);
    }
  };
