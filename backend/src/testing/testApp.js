import { buildApp } from '../app.js';
import { readConfig } from '../config.js';
import { openDatabase } from '../database/index.js';
import { createDataPlace } from './database.js';
import { helpersFor } from './helpers.js';

/** The real app on an empty database or on `place`, both closed when test `t` ends. `settings` lets a command share the database. */
export async function startTestApp(t, config = {}, place = null) {
  const { settings, remove } = place ?? (await createDataPlace());
  const db = await openDatabase(settings);
  const app = await buildApp({ db, config: { ...readConfig({ ...settings, LOG_LEVEL: 'error' }), ...config } });
  t.after(async () => {
    await app.close();
    await db.destroy();
    await remove?.();
  });
  await app.ready();
  return { ...helpersFor(app), settings };
}
