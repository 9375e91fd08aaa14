import type { Page } from '@playwright/test';

/** Airplane mode for this device. It first lets the app store itself, so that a reload works. */
export async function goOffline(page: Page) {
  await page.evaluate(async () => void (await navigator.serviceWorker.ready));
  await page.context().setOffline(true);
}

export const goOnline = (page: Page) => page.context().setOffline(false);
