import { del, get, set } from 'idb-keyval';
import type * as Phone from './session-store';

/**
 * In a browser AsyncStorage is localStorage, which Chromium writes to disk only some seconds later. A crash
 * in between would lock a till out until it is online, or undo a sign-out.
 */
export const sessionStore: typeof Phone.sessionStore = {
  getItem: async (key) => (await get<string>(key)) ?? null,
  setItem: (key, value) => set(key, value),
  removeItem: (key) => del(key),
};
