import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { ROOT, run } from './run.js';
import { whenChanged } from './whenChanged.js';

const DIST = path.join(ROOT, 'applications/mobile/dist');
const COMPRESSIBLE = /\.(js|css|html|ttf|json|svg|ico)$/;
const COMPRESSORS = { br: promisify(zlib.brotliCompress), gz: promisify(zlib.gzip) };
// It waits for the page to load, so that on 2G the app's own files come first.
const REGISTER_WORKER = `addEventListener('load', () => navigator.serviceWorker?.register('/worker.js'));`;

/** The worker keeps the app's files for offline use. It has no rule for /api, so no answer ever rests in it. */
async function addServiceWorker() {
  const page = path.join(DIST, 'index.html');
  await writeFile(path.join(DIST, 'register.js'), REGISTER_WORKER);
  await writeFile(
    page,
    (await readFile(page, 'utf8')).replace('</body>', '<script src="/register.js" defer></script>$&'),
  );
  const { generateSW } = await import('workbox-build');
  const { warnings } = await generateSW({
    swDest: path.join(DIST, 'worker.js'),
    globDirectory: DIST,
    globPatterns: ['**/*.{js,css,html,ttf,png,ico}'],
    globIgnores: [],
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    maximumFileSizeToCacheInBytes: 20_000_000,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/api\//],
    inlineWorkboxRuntime: true,
    sourcemap: false,
    clientsClaim: true,
    skipWaiting: true,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

async function compress(name) {
  const file = path.join(DIST, name);
  const content = await readFile(file);
  for (const [ending, pack] of Object.entries(COMPRESSORS)) await writeFile(`${file}.${ending}`, await pack(content));
}

const build = {
  stamp: 'applications/mobile/dist/.built',
  inputs: ['applications/mobile', 'packages/core', 'package-lock.json', 'scripts/buildWeb.js'],
  settings: process.env.EXPO_PUBLIC_API_URL,
};

await whenChanged(build, async () => {
  run('npm run build:web -w applications/mobile');
  await addServiceWorker();
  const files = await readdir(DIST, { recursive: true });
  await Promise.all(files.filter((name) => COMPRESSIBLE.test(name)).map(compress));
});
