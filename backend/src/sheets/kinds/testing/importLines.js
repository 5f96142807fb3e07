import { startTestApp } from '../../../testing/testApp.js';
import { importerFor } from '../../testing/directory.js';

/**
 * The test app with `importLines(...lines)`, whose report also says how many `versions` the import used, and
 * `importClearing`, the same with --clear-blanks.
 */
export async function startWithImports(t) {
  const scene = await startTestApp(t);
  const { report, version } = importerFor(scene.db, scene.settings);

  const importWith =
    (options) =>
    async (...lines) => {
      const before = await version();
      return { ...(await report(lines, options)), versions: (await version()) - before };
    };

  return { ...scene, importLines: importWith({}), importClearing: importWith({ clearBlanks: true }) };
}
