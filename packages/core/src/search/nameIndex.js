import { Lexicon } from './lexicon.js';
import { canonical, wordsOf } from './words.js';

const RECORDS_PER_STEP = 50;
const NONE = [];

function file(list, entry) {
  if (list[list.length - 1] !== entry) list.push(entry);
}

const sameTexts = (a, b) => a.length === b.length && a.every((text, at) => text === b[at]);

/** The names of one table's records, word by word. `detailsOf` gives further texts that narrow a search. */
export class NameIndex {
  lexicon = new Lexicon();
  entries = new Map();
  rows = null;

  constructor(namesOf, detailsOf = () => NONE) {
    this.namesOf = namesOf;
    this.detailsOf = detailsOf;
  }

  /** Brings the index up to `rows`, pausing often. Records that kept their identity or their texts cost little. */
  *follow(rows) {
    if (rows === this.rows) return;
    const known = new Map();
    const stale = new Set();
    let count = 0;
    for (const record of rows.values()) {
      const entry = this.entries.get(record.id);
      if (entry !== undefined && this.readsAlike(entry.record, record)) entry.record = record;
      else {
        if (entry !== undefined) this.retire(entry, stale);
        this.entries.set(record.id, this.createEntry(record, known));
      }
      if (++count % RECORDS_PER_STEP === 0) yield;
    }
    if (this.entries.size > rows.size) {
      for (const entry of this.entries.values()) {
        if (!rows.has(entry.record.id)) this.retire(entry, stale);
        if (++count % RECORDS_PER_STEP === 0) yield;
      }
    }
    for (const word of stale) {
      word.leads = word.leads.filter((entry) => entry.record !== null);
      word.others = word.others.filter((entry) => entry.record !== null);
      yield;
    }
    this.lexicon.publish();
    this.rows = rows;
  }

  readsAlike(a, b) {
    return a === b || (sameTexts(this.namesOf(a), this.namesOf(b)) && sameTexts(this.detailsOf(a), this.detailsOf(b)));
  }

  retire(entry, stale) {
    for (const { words, pair } of entry.names) for (const word of pair ? [pair, ...words] : words) stale.add(word);
    for (const word of entry.details) stale.add(word);
    this.entries.delete(entry.record.id);
    entry.record = null;
  }

  /** Most of a catalogue's text is the same few pieces (`500MG`, `TAB.`), so `known` saves folding them again. */
  read(text, known, words) {
    const pieces = text.split(' ');
    for (let at = 0; at < pieces.length; at++) {
      let piece = known.get(pieces[at]);
      if (piece === undefined) {
        piece = wordsOf(pieces[at]);
        for (let i = 0; i < piece.length; i++) piece[i] = this.lexicon.add(canonical(piece[i]));
        known.set(pieces[at], piece);
      }
      for (let i = 0; i < piece.length; i++) words.push(piece[i]);
    }
    return words;
  }

  createName(text, known, entry) {
    const words = this.read(text, known, []).slice();
    let lead = 0;
    while (lead < words.length - 1 && !words[lead].naming) lead++;
    if (!words[lead]?.naming) lead = 0;
    for (let at = 0; at < words.length; at++) file(at <= lead ? words[at].leads : words[at].others, entry);
    const pair = words[lead + 1]?.naming ? this.lexicon.addPair(words[lead], words[lead + 1]) : null;
    if (pair !== null) file(pair.leads, entry);
    return { words, lead, pair };
  }

  createEntry(record, known) {
    // The last three fields are a search's scratch space; see shortlist.js.
    const entry = { record, names: NONE, details: NONE, round: 0, gain: 0, rough: 0 };
    entry.names = this.namesOf(record)
      .filter(Boolean)
      .map((text) => this.createName(text, known, entry));
    const details = this.detailsOf(record).filter(Boolean).join(' ');
    if (details !== '') entry.details = this.read(details, known, []).filter((word) => !word.naming);
    for (let at = 0; at < entry.details.length; at++) file(entry.details[at].others, entry);
    return entry;
  }
}
