import { existsSync } from 'node:fs';
import path from 'node:path';

const onPath = ['chromium', 'chromium-browser', 'google-chrome']
  .flatMap((name) => process.env.PATH.split(path.delimiter).map((folder) => path.join(folder, name)))
  .find(existsSync);

/** CHROMIUM_PATH, else a Chromium on the PATH, else the one that Playwright installs. */
export const launchOptions = { executablePath: process.env.CHROMIUM_PATH ?? onPath };

/** A small Android phone. The service worker is off, so that each test's requests reach its own server. */
export const phone = { viewport: { width: 360, height: 740 }, locale: 'en', serviceWorkers: 'block' };

/** Signs in every later page of a context. The token is set once, so that a sign-out lasts. */
export const keepToken = (context, token) =>
  context.addInitScript((value) => {
    if (!location.protocol.startsWith('http') || localStorage.getItem(`given ${value}`)) return;
    localStorage.setItem(`given ${value}`, 'yes');
    localStorage.setItem('token', value);
  }, token);
