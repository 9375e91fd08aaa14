import type * as Phone from './notifications';

export const notificationPermission: typeof Phone.notificationPermission = async () => {
  // Safari on an iPhone has notifications only in an app on the home screen.
  if (!('Notification' in window)) return 'denied';
  return Notification.permission === 'default' ? 'unasked' : Notification.permission;
};

export const askToNotify: typeof Phone.askToNotify = async () => {
  if ('Notification' in window) await Notification.requestPermission();
  return notificationPermission();
};

export const notify: typeof Phone.notify = async (title, body) => {
  if ((await notificationPermission()) !== 'granted') return false;
  // Phone browsers refuse `new Notification()`; only the service worker may show one.
  const worker = await navigator.serviceWorker.getRegistration();
  if (!worker?.active) return false;
  await worker.showNotification(title, { body, icon: '/icons/icon-192.png' });
  return true;
};
