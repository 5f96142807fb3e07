import { InputError } from '../../inputError.js';
import { openLocalStore } from './local.js';

function isConfigured(config, names) {
  const given = names.filter((name) => config[name]);
  if (given.length === 1) throw new InputError(`${names.join(' and ')} go together.`);
  return given.length > 0;
}

/** The stores that this server takes, each with `claim(receipt, userId)`. One that is off is not even loaded. */
export async function openStores(app) {
  // A real purchase must not be bound to an account in the demo's database.
  if (app.config.demo) return { local: openLocalStore(app) };
  const stores = {};
  if (isConfigured(app.config, ['APPLE_BUNDLE_ID', 'APPLE_APP_ID'])) {
    const { openAppleStore } = await import('./apple.js');
    stores.apple = openAppleStore(app);
  }
  if (isConfigured(app.config, ['GOOGLE_PLAY_PACKAGE', 'GOOGLE_PLAY_KEY_FILE'])) {
    const { openGoogleStore } = await import('./google.js');
    const { pollGooglePlay } = await import('./googlePolling.js');
    stores.google = await openGoogleStore(app);
    pollGooglePlay(app, stores.google);
  }
  return stores;
}
