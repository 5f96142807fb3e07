function widened(array, length) {
  const wider = new Int32Array(length);
  wider.set(array);
  return wider;
}

/**
 * Numbered lists of whole numbers, chained through one array. An index has lists for every word, mostly of one or two
 * items, and as arrays of their own they would keep the garbage collector busy for much of its build.
 */
export class NumberLists {
  /** For each list, the place in `cells` of its newest item, or 0. */
  newest = new Int32Array(0);
  /** Each item, followed by the place of the one added before it. */
  cells = new Int32Array(0);
  end = 2;
  // On Hermes, reading a typed array's length is a call.
  listRoom = 0;
  cellRoom = 0;

  /** Makes room for this many items in all. */
  reserve(items) {
    const room = 2 * (items + 1);
    if (room > this.cellRoom) this.cells = widened(this.cells, (this.cellRoom = room));
  }

  add(list, item) {
    const at = this.end;
    if (at >= this.cellRoom) this.reserve(Math.ceil(at * 0.75));
    if (list >= this.listRoom) this.newest = widened(this.newest, (this.listRoom = 2 * list + 1));
    const { cells, newest } = this;
    cells[at] = item;
    cells[at + 1] = newest[list];
    newest[list] = at;
    this.end = at + 2;
  }

  /** The place of a list's newest item, or 0 if it is empty. */
  start(list) {
    return list < this.listRoom ? this.newest[list] : 0;
  }

  /** Newest first. */
  forEach(list, visit) {
    const { cells } = this;
    for (let at = this.start(list); at !== 0; at = cells[at + 1]) visit(cells[at]);
  }

  /** Drops the items that fail `test`. */
  keep(list, test) {
    const { cells, newest } = this;
    for (let at = this.start(list), kept = 0; at !== 0; at = cells[at + 1]) {
      if (test(cells[at])) kept = at;
      else if (kept === 0) newest[list] = cells[at + 1];
      else cells[kept + 1] = cells[at + 1];
    }
  }
}
