import { applyChanges, decodeChanges, emptyCatalogue, STREAMS } from '../catalogue/index.js';
import { createSerial } from './serial.js';
import * as stored from './storedStream.js';

const ALL_STREAMS = Object.keys(STREAMS);
const PAID_STREAMS = ALL_STREAMS.filter((stream) => STREAMS[stream].paid);
const OWNER_KEY = `${stored.PAID_PREFIX}owner`;
// Each new catalogue makes the open list sort again, so on a fast line pages are shown in batches.
const SHOW_EVERY_MS = 2000;

const pause = () => new Promise((resolve) => setTimeout(resolve));

/** Interactions load under an open screen, which must answer presses meanwhile. */
async function decodePages(stream, { cursor, pages }) {
  const decoded = [];
  for (const page of pages) {
    decoded.push(decodeChanges(page));
    if (stream === 'interactions') await pause();
  }
  return { cursor, pages: decoded };
}

/**
 * The device's copy of the catalogue. `store.transact(work)` gives `read`, `readAll`, `write` and `removeAll` in one
 * transaction, `fetchPage(stream, since)` asks the server, and `onChange` hears each new state.
 * A stream is held in memory once it is loaded; until then a sync only stores it.
 */
export function createReplica({ store, fetchPage, onChange }) {
  const inTurn = createSerial();
  const cursors = {};
  const unshown = {};
  let state = { catalogue: emptyCatalogue, streams: {}, progress: null, storeFailed: false };
  let owner = null;

  function publish(change) {
    state = { ...state, ...change };
    onChange(state);
  }

  /** A stream's records and its "complete" appear together, so that a gap is never taken for an absence. */
  function show(stream) {
    if (!unshown[stream]) return;
    const { version, complete, syncedAt } = cursors[stream];
    const catalogue = applyChanges(state.catalogue, unshown[stream].splice(0));
    publish({ catalogue, streams: { ...state.streams, [stream]: { version, complete, syncedAt } } });
  }

  /** A full or broken store must not take away what the user can still be shown. */
  const tryStore = (work) =>
    store.transact(work).then(
      () => true,
      () => (publish({ storeFailed: true }), false),
    );

  function forget(streams) {
    const [catalogue, shown] = [{ ...state.catalogue }, { ...state.streams }];
    for (const stream of streams) {
      cursors[stream] = { ...stored.NO_CURSOR };
      if (!unshown[stream]) continue;
      unshown[stream] = [];
      shown[stream] = stored.NO_CURSOR;
      for (const table of STREAMS[stream].tables) catalogue[table] = emptyCatalogue[table];
    }
    publish({ catalogue, streams: shown });
  }

  const load = (stream) =>
    inTurn(async () => {
      if (unshown[stream]) return;
      const { cursor, pages } = await store
        .transact((transaction) => stored.readStream(transaction, stream))
        .then((read) => decodePages(stream, read))
        .catch(async () => {
          await tryStore((transaction) => stored.removeStream(transaction, stream));
          return { cursor: { ...stored.NO_CURSOR }, pages: [] };
        });
      cursors[stream] = cursor;
      unshown[stream] = pages;
      show(stream);
    });

  /** Returns whether there is more to ask for. */
  async function accept(stream, asked, page) {
    // The stream was loaded or forgotten while the page travelled.
    if (cursors[stream] !== asked) return true;
    if (Object.values(cursors).some(({ identity }) => identity && identity !== page.identity)) {
      forget(ALL_STREAMS);
      await tryStore(async (transaction) => {
        for (const each of ALL_STREAMS) await stored.removeStream(transaction, each);
      });
      return true;
    }
    const { identity, version, more } = page;
    const syncedAt = more && asked.syncedAt ? asked.syncedAt : new Date().toISOString();
    // A pair that is still to come would read as "no recorded interaction", so that stream is whole only at its end.
    const complete = !more || (asked.complete && stream !== 'interactions');
    const cursor = { identity, version, complete, syncedAt };
    const changes = unshown[stream] && decodeChanges(page);
    const kept = await tryStore((transaction) => stored.appendPage(transaction, stream, asked.version, page, cursor));
    if (!kept && !changes) return false;
    cursors[stream] = cursor;
    unshown[stream]?.push(changes);
    return more;
  }

  async function download(stream) {
    let [received, shownAt] = [0, 0];
    for (let more = true; more && (owner || !STREAMS[stream].paid);) {
      const asked = cursors[stream];
      const page = await fetchPage(stream, asked.version);
      more = await inTurn(() => accept(stream, asked, page));
      received += stored.countRecords(page);
      if (!more) break;
      publish({ progress: { stream, fraction: received / (received + page.remaining || 1) } });
      if (Date.now() - shownAt < SHOW_EVERY_MS) continue;
      show(stream);
      shownAt = Date.now();
    }
  }

  /** Brings a stream up to date. If the line is cut it throws, and the next call goes on from the last page. */
  async function sync(stream) {
    await inTurn(async () => {
      const read = () => store.transact((transaction) => stored.readCursor(transaction, stream));
      cursors[stream] ??= await read().catch(() => ({ ...stored.NO_CURSOR }));
    });
    try {
      await download(stream);
    } finally {
      show(stream);
      publish({ progress: null });
    }
    if (!unshown[stream]) return;
    await stored
      .compactStream(store, stream, state.catalogue, cursors[stream], pause)
      .catch(() => publish({ storeFailed: true }));
  }

  /** Names the paying user, or null. Paid data stays on the device only while that user stays the same. */
  const keepPaidDataFor = (userId) =>
    inTurn(async () => {
      if (owner === userId && userId) return;
      if (owner) forget(PAID_STREAMS);
      owner = userId;
      await tryStore(async (transaction) => {
        if (userId && (await transaction.read(OWNER_KEY)) === userId) return;
        await transaction.removeAll(stored.PAID_PREFIX);
        if (userId) await transaction.write(OWNER_KEY, userId);
      });
    });

  /** Keeps the leaflet of a product that was opened, as of the product's `version`. */
  const keepLeaflet = ({ id, version, leafletText }) =>
    inTurn(
      () => owner && tryStore((transaction) => transaction.write(stored.leafletKey(id), { version, leafletText })),
    );

  /** `{ leafletText, current }`, where `current` says that it cannot have changed since; null if it is not known. */
  const readLeaflet = (product) =>
    store.transact(async (transaction) => {
      const leaflet = await transaction.read(stored.leafletKey(product.id));
      const cursor = await stored.readCursor(transaction, 'leaflets');
      const current = Math.max(leaflet?.version ?? 0, cursor.version) >= product.version;
      return leaflet || current ? { leafletText: leaflet?.leafletText ?? null, current } : null;
    });

  return { load, sync, keepPaidDataFor, keepLeaflet, readLeaflet };
}
