import Constants from 'expo-constants';
import { keyValueStore } from './key-value';

const KEY = 'server-address';

/** Why a typed address was not taken. */
export type AddressProblem = 'not_an_address' | 'needs_https';

export interface ServerAddress {
  /** False in a browser, where the server is the one that served the page. */
  changeable: boolean;
  /** Such as `https://shop.example.com`. Empty on a phone built without `SERVER_URL`, until one is typed. */
  get(): Promise<string>;
  /** What `get` or `change` last found, for callers that cannot wait. */
  current(): string;
  /** Saves an address as people type it, with or without `https://`, or says what is wrong with it. */
  change(typed: string): Promise<AddressProblem | undefined>;
}

function parse(typed: string): URL | undefined {
  const text = typed.trim();
  try {
    const url = new URL(text.includes('://') ? text : `https://${text}`);
    return /^https?:$/.test(url.protocol) && !url.username && !/\s/.test(text) ? url : undefined;
  } catch {
    return undefined;
  }
}

const builtIn = parse(Constants.expoConfig?.extra?.serverUrl ?? '')?.origin ?? '';
let current = builtIn;

export const serverAddress: ServerAddress = {
  changeable: true,
  get: async () => (current = (await keyValueStore.get(KEY)) ?? builtIn),
  current: () => current,
  async change(typed) {
    const url = parse(typed);
    if (!url) return 'not_an_address';
    // Android and iOS block plain HTTP in release builds, and it would carry passwords in the clear.
    if (url.protocol === 'http:' && !__DEV__) return 'needs_https';
    await keyValueStore.set(KEY, url.origin);
    current = url.origin;
    return undefined;
  },
};
