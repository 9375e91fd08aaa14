export { expect } from '@playwright/test';
export { browserTest as test } from './browser-test';
export { plugInCamera } from './fake-camera';
export { goOffline, goOnline } from './network';
