import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { LRUCache } from 'lru-cache';

const gzip = promisify(zlib.gzip);
const ACCEPTS_GZIP = /\bgzip\b(?!;\s*q=0(?:\.0+)?\s*(?:,|$))/;
const BYTES_PER_ENTRY = 500;

/** JSON that is serialised and compressed once, to be sent many times. Its route sets `compress: false`. */
export async function prepareAnswer(json) {
  const gzipped = await gzip(json, { level: zlib.constants.Z_BEST_COMPRESSION });
  // A small result is a view of zlib's whole chunk, which it would keep alive.
  return { plain: Buffer.from(json), gzipped: Buffer.copyBytesFrom(gzipped) };
}

/** Makes `answerFor(head, key, prepare)`, which keeps what `prepare` gives until the catalogue's head moves. */
export function createAnswerCache(maxSize) {
  let cache;
  let cached = {};
  return (head, key, prepare) => {
    if (head.version !== cached.version || head.identity !== cached.identity) {
      cached = head;
      cache = new LRUCache({
        maxSize,
        sizeCalculation: ({ plain, gzipped }) => plain.length + gzipped.length + BYTES_PER_ENTRY,
        ignoreFetchAbort: true,
        fetchMethod: (unused, stale, { context }) => context(),
      });
    }
    return cache.get(key) ?? cache.fetch(key, { context: prepare });
  };
}

export function sendAnswer(request, reply, { plain, gzipped }) {
  reply.header('content-type', 'application/json; charset=utf-8').header('vary', 'accept-encoding');
  if (gzipped.length >= plain.length || !ACCEPTS_GZIP.test(request.headers['accept-encoding'])) return plain;
  reply.header('content-encoding', 'gzip');
  return gzipped;
}
