import { createHandlerBoundToURL, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

/** Every file of this version of the app; the build fills it in. */
declare const APP_FILES: PrecacheEntry[];
// The compiler's "webworker" library cannot be loaded beside "dom".
declare const self: {
  clients: { claim(): Promise<void>; matchAll(options: { includeUncontrolled: true }): Promise<unknown[]> };
  skipWaiting(): Promise<void>;
  addEventListener(
    type: 'activate' | 'message',
    listener: (event: { waitUntil(work: Promise<unknown>): void }) => void,
  ): void;
};

precacheAndRoute(APP_FILES);
registerRoute(new NavigationRoute(createHandlerBoundToURL('/index.html'), { denylist: [/^\/health$/] }));

self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));

/** A page asks a new version to take over. That deletes the old files, which another tab may be using. */
async function takeOverIfAlone() {
  const tabs = await self.clients.matchAll({ includeUncontrolled: true });
  if (tabs.length === 1) await self.skipWaiting();
}
self.addEventListener('message', (event) => event.waitUntil(takeOverIfAlone()));
