import { oncePer } from '../catalogue/index.js';
import { fold } from '../text/index.js';
import { Lexicon } from './lexicon.js';
import { LEADS, NARROWS, OTHERS } from './uses.js';
import { readWords } from './wordReader.js';
import { isIncidental, isLetter } from './words.js';
import { NO_WORD } from './wordTable.js';

const RECORDS_PER_STEP = 50;
const NONE = [];

const sameTexts = (a, b) => a.length === b.length && a.every((text, at) => text === b[at]);

class Entry {
  constructor(record) {
    this.record = record;
    this.wording = null;
    // A search's scratch space; see shortlist.js.
    this.round = this.gain = this.rough = this.spelt = 0;
  }
}

/** The names of one table's records, word by word. `detailsOf` gives further texts that narrow a search. */
export class NameIndex {
  lexicon = new Lexicon();
  entries = new Map();
  rows = null;
  /** The entries of a list of current records. */
  entriesOf = null;
  /** The numbers of the words that were read last. */
  ids = [];
  textOf = (id) => this.lexicon.table.texts[id];

  constructor(namesOf, detailsOf = () => NONE) {
    this.namesOf = namesOf;
    this.detailsOf = detailsOf;
  }

  /** Brings the index up to `rows`, pausing often. Records that kept their identity or their texts cost little. */
  *follow(rows) {
    const stale = new Set();
    const first = this.entries.size === 0;
    if (first) this.lexicon.reserveFor(rows.size);
    let count = 0;
    for (const record of rows.values()) {
      const entry = first ? undefined : this.entries.get(record.id);
      if (entry !== undefined && this.readsAlike(entry.record, record)) entry.record = record;
      else {
        if (entry !== undefined) this.retire(entry, stale);
        this.file(record);
      }
      if (++count % RECORDS_PER_STEP === 0) yield;
    }
    for (const entry of this.entries.size > rows.size ? this.entries.values() : NONE) {
      if (!rows.has(entry.record.id)) this.retire(entry, stale);
      if (++count % RECORDS_PER_STEP === 0) yield;
    }
    for (const word of stale) yield this.lexicon.uses.prune(word.id);
    this.rows = rows;
    this.entriesOf = oncePer((records) => records.map((record) => this.entries.get(record.id)));
  }

  /** An entry's `{ names, details }` as words. Only those that a search has judged keep them, to save memory. */
  wording(entry) {
    return (entry.wording ??= this.read(entry.record));
  }

  /** Whether this one word is the whole of a name. */
  hasName(text) {
    const word = this.lexicon.get(text);
    const isWhole = ({ words }) => words.length === 1 && words[0] === word;
    return word !== null && this.lexicon.uses.of(word).leads.some((entry) => this.wording(entry).names.some(isWhole));
  }

  readsAlike(a, b) {
    return a === b || (sameTexts(this.namesOf(a), this.namesOf(b)) && sameTexts(this.detailsOf(a), this.detailsOf(b)));
  }

  file(record) {
    const { ids, lexicon, textOf } = this;
    const { lists } = lexicon.uses;
    const { texts } = lexicon.table;
    const entry = new Entry(record);
    const use = lexicon.uses.enter(entry);
    const names = this.namesOf(record);
    for (let index = 0; index < names.length; index++) {
      const count = this.readText(names[index]);
      const lead = this.leadOf(count);
      for (let at = 0; at < count; at++) {
        const id = ids[at];
        if (at <= lead) lists.add(id, use + LEADS);
        else lists.add(id, use + (isLetter(texts[id]) && isIncidental(ids, at, textOf) ? NARROWS : OTHERS));
      }
      const pair = this.pairAt(lead, count);
      if (pair !== NO_WORD) lists.add(pair, use + LEADS);
    }
    for (let at = 0, count = this.readDetails(record); at < count; at++) lists.add(ids[at], use + NARROWS);
    this.entries.set(record.id, entry);
  }

  retire(entry, stale) {
    const { names, details } = this.wording(entry);
    for (const { words, pair } of names) for (const word of pair ? [pair, ...words] : words) stale.add(word);
    for (const word of details) stale.add(word);
    this.entries.delete(entry.record.id);
    entry.record = entry.wording = null;
  }

  read(record) {
    const { ids, lexicon } = this;
    const wordsRead = (count) => ids.slice(0, count).map((id) => lexicon.word(id));
    const readName = (text) => {
      const count = this.readText(text);
      const lead = this.leadOf(count);
      const pair = this.pairAt(lead, count);
      return { words: wordsRead(count), lead, pair: pair === NO_WORD ? null : lexicon.word(pair) };
    };
    return { names: this.namesOf(record).filter(Boolean).map(readName), details: wordsRead(this.readDetails(record)) };
  }

  readText(text) {
    return text ? readWords(this.lexicon, fold(text), this.ids) : 0;
  }

  readDetails(record) {
    const details = this.detailsOf(record);
    return details.some(Boolean) ? this.readText(details.join(' ')) : 0;
  }

  /** A name's lead is its first word that is no number or descriptor. */
  leadOf(count) {
    for (let at = 0; at < count; at++) if (this.lexicon.naming[this.ids[at]]) return at;
    return 0;
  }

  /** A name's pair is its lead glued to the next word. */
  pairAt(lead, count) {
    const { ids, lexicon } = this;
    return lead + 1 < count && lexicon.naming[ids[lead + 1]] ? lexicon.pairFor(ids[lead], ids[lead + 1]) : NO_WORD;
  }
}
