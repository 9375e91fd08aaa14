import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const commonNames = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const found =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(delimiter)
      .flatMap((folder: string) => commonNames.map((name) => join(folder, name)))
      .find(existsSync);
  if (!found)
    throw new Error('Chromium was not found. Install it, or set CHROMIUM_PATH to Chrome or Chromium.');
  return found;
}

/** Playwright's options for the Chromium on this computer, kept from calling home. */
export function chromiumLaunchOptions(...extraArgs: string[]) {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      ...extraArgs,
    ],
  };
}
