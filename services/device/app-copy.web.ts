import type * as Phone from './app-copy';

const CHECK_EVERY_MS = 60 * 60 * 1000;
const TAKE_OVER_MS = 3000;

/** The new version declines while another tab is open, and then this resolves to false. */
function reloadInto(waiting: ServiceWorker): Promise<boolean> {
  return new Promise((resolve) => {
    // The promise stays open through the reload, so that nothing starts on the old version.
    const reload = () => {
      clearTimeout(giveUp);
      window.location.reload();
    };
    const giveUp = setTimeout(() => {
      navigator.serviceWorker.removeEventListener('controllerchange', reload);
      resolve(false);
    }, TAKE_OVER_MS);
    navigator.serviceWorker.addEventListener('controllerchange', reload);
    waiting.postMessage('take over');
  });
}

function installed(worker: ServiceWorker): Promise<unknown> {
  return new Promise((resolve) => worker.addEventListener('statechange', resolve, { once: true }));
}

/** A new version downloads in the background and waits for the next start, so it never interrupts a sale. */
export const keepAppOffline: typeof Phone.keepAppOffline = async () => {
  if (__DEV__ || !navigator.serviceWorker) return;
  const known = await navigator.serviceWorker.getRegistration().catch(() => undefined);
  if (known?.waiting && known.active) await reloadInto(known.waiting);
  // Without a connection these fail, and the copy that is there keeps serving.
  const check = () =>
    navigator.serviceWorker
      .register('/sw.js')
      .then((copy) => copy.update())
      .catch(() => {});
  void check();
  setInterval(check, CHECK_EVERY_MS);
};

export const restartIntoUpdate: typeof Phone.restartIntoUpdate = async () => {
  const copy = await navigator.serviceWorker.getRegistration();
  await copy?.update().catch(() => {});
  if (copy?.installing) await installed(copy.installing);
  return copy?.waiting ? reloadInto(copy.waiting) : false;
};
