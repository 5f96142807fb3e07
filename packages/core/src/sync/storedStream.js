import { decodeChanges, encodeChanges, STREAMS } from '../catalogue/index.js';

/** Whatever is stored under this prefix leaves the device when the user stops paying or signs out. */
export const PAID_PREFIX = 'paid/';

export const NO_CURSOR = { identity: null, version: 0, complete: false, syncedAt: null, pages: 0, records: 0 };

// Android cannot read a stored value back once it nears 2 MB.
const RECORDS_PER_COMPACT_PAGE = 1500;

const prefixOf = (stream) => `${STREAMS[stream].paid ? PAID_PREFIX : ''}catalogue/${stream}/`;
const cursorKey = (stream) => `${prefixOf(stream)}cursor`;
const pagesPrefix = (stream) => `${prefixOf(stream)}page/`;
const pageKey = (stream, number) => pagesPrefix(stream) + String(number).padStart(8, '0');
export const leafletKey = (productId) => `${prefixOf('leaflets')}product/${productId}`;

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

export const countRecords = ({ records, removed }) =>
  sum(Object.values(records).map(({ count }) => count)) + sum(Object.values(removed).map((ids) => ids.length));

export const readCursor = async (transaction, stream) => (await transaction.read(cursorKey(stream))) ?? NO_CURSOR;

export const removeStream = (transaction, stream) => transaction.removeAll(prefixOf(stream));

/** The cursor and the pages that lead to it. Throws if they do not agree. */
export async function readStream(transaction, stream) {
  const cursor = await readCursor(transaction, stream);
  const pages = await transaction.readAll(pagesPrefix(stream));
  if (pages.length !== cursor.pages || sum(pages.map(countRecords)) !== cursor.records) {
    throw new Error(`The stored ${stream} stream is damaged.`);
  }
  return { cursor, pages };
}

/**
 * Stores a page, asked for with `since`, together with its cursor.
 *
 * Another tab may have moved the store on. If it stands at 150 and this page covers 100 to 200, the page still fits,
 * since it holds the newest state of all that changed up to 200. At 250 the page is old, and at 50 it would leave a gap.
 */
export async function appendPage(transaction, stream, since, page, cursor) {
  let stored = await readCursor(transaction, stream);
  if (since === 0 && stored.identity !== page.identity) {
    if (stored.identity) await removeStream(transaction, stream);
    stored = { ...NO_CURSOR, identity: page.identity };
  }
  if (stored.identity !== page.identity || stored.version < since || stored.version > page.version) return;

  let { pages, records } = stored;
  if (stream === 'leaflets') {
    // Leaflets are too large to hold in memory, so each rests under its product's id.
    for (const { id, ...leaflet } of decodeChanges(page).records.leaflets ?? []) {
      await transaction.write(leafletKey(id), leaflet);
    }
  } else if (countRecords(page) > 0) {
    await transaction.write(pageKey(stream, pages++), { records: page.records, removed: page.removed });
    records += countRecords(page);
  }
  await transaction.write(cursorKey(stream), { ...cursor, pages, records });
}

/** Rewrites the pages from the catalogue once replaced records or small pages make a start slow. */
export async function compactStream(store, stream, catalogue, { identity, version }, pause) {
  const { tables } = STREAMS[stream];
  const records = sum(tables.map((table) => catalogue[table].size));
  const before = await store.transact((transaction) => readCursor(transaction, stream));
  if (before.records <= records * 1.3 + 500 && before.pages <= records / 300 + 50) return;

  const pages = [];
  for (const table of tables) {
    const rows = [...catalogue[table].values()];
    for (let start = 0; start < rows.length; start += RECORDS_PER_COMPACT_PAGE) {
      pages.push(
        encodeChanges({ records: { [table]: rows.slice(start, start + RECORDS_PER_COMPACT_PAGE) }, removed: {} }),
      );
      await pause();
    }
  }
  await store.transact(async (transaction) => {
    const stored = await readCursor(transaction, stream);
    if (stored.identity !== identity || stored.version !== version) return;
    await transaction.removeAll(pagesPrefix(stream));
    for (const [number, page] of pages.entries()) await transaction.write(pageKey(stream, number), page);
    await transaction.write(cursorKey(stream), { ...stored, pages: pages.length, records });
  });
}
