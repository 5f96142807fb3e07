import { oncePer } from '../catalogue/index.js';
import { fold } from '../text/index.js';
import { Lexicon } from './lexicon.js';
import { appended, NONE } from './lists.js';
import { readWords } from './wordReader.js';
import { isIncidental, isLetter } from './words.js';

const RECORDS_PER_STEP = 50;

const sameTexts = (a, b) => a.length === b.length && a.every((text, at) => text === b[at]);
const isCurrent = (entry) => entry.record !== null;

/** The names of one table's records, word by word. `detailsOf` gives further texts that narrow a search. */
export class NameIndex {
  lexicon = new Lexicon();
  entries = new Map();
  rows = null;
  /** The entries of a list of current records. */
  entriesOf = null;

  constructor(namesOf, detailsOf = () => NONE) {
    this.namesOf = namesOf;
    this.detailsOf = detailsOf;
  }

  /** Brings the index up to `rows`, pausing often. Records that kept their identity or their texts cost little. */
  *follow(rows) {
    const stale = new Set();
    const first = this.entries.size === 0;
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
    for (const word of stale) {
      for (const list of ['leads', 'others', 'narrows']) word[list] = word[list].filter(isCurrent);
      yield;
    }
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
    return word !== null && word.leads.some((entry) => this.wording(entry).names.some(isWhole));
  }

  readsAlike(a, b) {
    return a === b || (sameTexts(this.namesOf(a), this.namesOf(b)) && sameTexts(this.detailsOf(a), this.detailsOf(b)));
  }

  file(record) {
    // The last four fields are a search's scratch space; see shortlist.js.
    const entry = { record, wording: null, round: 0, gain: 0, rough: 0, spelt: 0 };
    const { names, details } = this.read(record);
    for (let index = 0; index < names.length; index++) {
      const { words, lead, pair } = names[index];
      for (let at = 0; at < words.length; at++) {
        const word = words[at];
        if (at <= lead) word.leads = appended(word.leads, entry);
        else if (isLetter(word.text) && isIncidental(words, at)) word.narrows = appended(word.narrows, entry);
        else word.others = appended(word.others, entry);
      }
      if (pair !== null) pair.leads = appended(pair.leads, entry);
    }
    for (let at = 0; at < details.length; at++) details[at].narrows = appended(details[at].narrows, entry);
    this.entries.set(record.id, entry);
  }

  retire(entry, stale) {
    const { names, details } = this.wording(entry);
    for (const { words, pair } of names) for (const word of pair ? [pair, ...words] : words) stale.add(word);
    for (const word of details) stale.add(word);
    this.entries.delete(entry.record.id);
    entry.record = null;
  }

  read(record) {
    const names = [];
    const texts = this.namesOf(record);
    for (let at = 0; at < texts.length; at++) if (texts[at]) names.push(this.readName(texts[at]));
    const details = this.detailsOf(record);
    return { names, details: details.some(Boolean) ? readWords(this.lexicon, fold(details.join(' '))) : NONE };
  }

  /** A name's `lead` is its first word that is no number or descriptor; `pair` is that word glued to the next. */
  readName(text) {
    const words = readWords(this.lexicon, fold(text));
    let lead = 0;
    while (lead < words.length && !words[lead].naming) lead++;
    if (lead === words.length) lead = 0;
    const paired = lead + 1 < words.length && words[lead + 1].naming;
    return { words, lead, pair: paired ? this.lexicon.addPair(words[lead], words[lead + 1]) : null };
  }
}
