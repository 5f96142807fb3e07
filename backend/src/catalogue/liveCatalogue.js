import { setImmediate as nextTurn } from 'node:timers/promises';
import { applyChanges, emptyCatalogue } from '@drug-directory/core/catalogue';
import { readChanges } from './changes.js';
import { readHead } from './tables.js';

const HELD_STREAMS = ['directory', 'clinical'];
const RECORDS_PER_TURN = 2000;

/**
 * The server's own copy of the free catalogue, for the rules that it shares with the app. It syncs as a device does,
 * so an import or another server process shows in the very next answer.
 */
export function createLiveCatalogue(db) {
  let held = { identity: null };
  let nextHead = null;
  let catchingUp = null;

  /** Requests that arrive in one turn of the event loop share one read, which starts after the last of them. */
  function head() {
    nextHead ??= nextTurn().then(() => {
      nextHead = null;
      return readHead(db);
    });
    return nextHead;
  }

  async function catchUp({ identity, version }) {
    const start = held.identity === identity ? held : { version: 0, catalogue: emptyCatalogue };
    const pages = [];
    for (const stream of HELD_STREAMS) {
      for (let page = { version: start.version, more: true }; page.more; await nextTurn()) {
        page = await readChanges(db, stream, page.version, RECORDS_PER_TURN);
        pages.push(page);
      }
    }
    held = { identity, version, catalogue: applyChanges(start.catalogue, pages) };
  }

  async function current() {
    let wanted = await head();
    while (held.identity !== wanted.identity || held.version < wanted.version) {
      catchingUp ??= catchUp(wanted).finally(() => (catchingUp = null));
      await catchingUp;
      if (held.identity !== wanted.identity) wanted = await head();
    }
    return held.catalogue;
  }

  return { head, current };
}
