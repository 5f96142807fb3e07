import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { encodeChanges } from '@drug-directory/core/catalogue';
import { LRUCache } from 'lru-cache';
import { countChanges, readChanges } from './changes.js';

const gzip = promisify(zlib.gzip);

const RECORDS_PER_PAGE = { directory: 1200, clinical: 2000, interactions: 6000, prices: 6000, leaflets: 100 };
// Eight seconds at 50 kbit/s, which leaves room inside the app's 15-second limit.
const MAX_PAGE_BYTES = 48_000;
const CACHE_BYTES = 48_000_000;

async function buildPage(db, stream, since, limit) {
  const changes = await readChanges(db, stream, since, limit);
  const remaining = changes.more ? await countChanges(db, stream, changes.version) : 0;
  const plain = Buffer.from(JSON.stringify({ ...changes, remaining, ...encodeChanges(changes) }));
  const gzipped = await gzip(plain, { level: zlib.constants.Z_BEST_COMPRESSION });
  if (gzipped.length <= MAX_PAGE_BYTES || limit === 1) return { plain, gzipped };
  const fitting = Math.floor((0.9 * limit * MAX_PAGE_BYTES) / gzipped.length);
  return buildPage(db, stream, since, Math.max(1, fitting));
}

/** Every device downloads the same pages, so each is read and compressed once for each state of the catalogue. */
export function createPages(db, { recordsPerPage }) {
  const cache = new LRUCache({
    max: 5000,
    maxSize: CACHE_BYTES,
    sizeCalculation: ({ plain, gzipped }) => plain.length + gzipped.length,
    ignoreFetchAbort: true,
    fetchMethod: (key, stale, { context: { stream, since } }) =>
      buildPage(db, stream, since, recordsPerPage ?? RECORDS_PER_PAGE[stream]),
  });
  return (head, stream, since) =>
    cache.fetch(`${head.identity} ${head.version} ${stream} ${since}`, { context: { stream, since } });
}
