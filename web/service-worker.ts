import { PrecacheController, PrecacheRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

// A browser puts a new worker in charge only once every tab has closed. Forcing that earlier deletes files
// under a running till, and can hang a request. So the worker in charge serves the newest version too.

/** Every file of this version of the app; the build fills it in. */
declare const APP_FILES: PrecacheEntry[];
// The compiler's "webworker" library cannot be loaded beside "dom".
type LifeEvent = Parameters<PrecacheController['install']>[0] & { waitUntil(work: Promise<unknown>): void };
declare const self: {
  clients: { claim(): Promise<void> };
  registration: ServiceWorkerRegistration;
  addEventListener(type: 'install' | 'activate', listener: (event: LifeEvent) => void): void;
};

// Workers of earlier releases read the page from here, so neither name may change.
const NEWEST = 'newest-version';
const PAGE = '/index.html';

const files = new PrecacheController();
files.addToCacheList(APP_FILES);

async function install(event: LifeEvent) {
  await files.install(event);
  const page = await files.matchPrecache(PAGE);
  if (page) await (await caches.open(NEWEST)).put(PAGE, page);
}

async function activate(event: LifeEvent) {
  // This deletes the files of every other version, also those of a newer one on its way.
  if (!self.registration.installing && !self.registration.waiting) await files.activate(event);
  await self.clients.claim();
}

self.addEventListener('install', (event) => event.waitUntil(install(event)));
self.addEventListener('activate', (event) => event.waitUntil(activate(event)));

registerRoute(
  new NavigationRoute(
    async ({ request }) => (await caches.match(PAGE, { cacheName: NEWEST })) ?? fetch(request),
    { denylist: [/^\/health$/] },
  ),
);
registerRoute(new PrecacheRoute(files));
// A newer version's files, which have their content's hash in their names.
registerRoute(
  ({ url }) => /[0-9a-f]{32}/.test(url.pathname),
  async ({ request }) => (await caches.match(request, { ignoreVary: true })) ?? fetch(request),
);
