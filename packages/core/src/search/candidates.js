import { createAssessor } from './assess.js';
import { findHits, wholeHits } from './hits.js';
import { bestEntries, createTally, roughly } from './shortlist.js';
import { PENALTY } from './weights.js';

/** Judged beyond the number asked for, since the rough order is only nearly the final one. */
const SPARE = 25;

/** Naming terms go first, because only they admit an entry. `spread` maps the entries that hold a word to candidates. */
function tallyHits({ terms }, creditTerm) {
  const tally = createTally();
  for (const naming of [true, false]) {
    terms.forEach((term, at) => {
      if (term.naming !== naming) return;
      tally.nextTerm(term);
      creditTerm(tally.credit, term, at);
    });
  }
  return tally.entries;
}

function creditHits(credit, term, hits) {
  hits.forEach(({ fit }, word) => {
    if (word.leads.length > 0) credit(word.leads, roughly(term.worth * fit * term.leadFactor));
    if (word.others.length > 0) credit(word.others, roughly(term.worth * fit));
  });
}

/** The best records of an index by their own names, as `{ record, score, found, spelt, match }`. */
export function namedCandidates(index, query, reach, limit) {
  const hits = findHits(index.lexicon, query, reach);
  const entries = tallyHits(query, (credit, term, at) => creditHits(credit, term, hits[at]));
  const assess = createAssessor(query, hits);
  return bestEntries(entries, limit + SPARE).map((entry) => ({
    record: entry.record,
    ...assess(entry.names, entry.details),
  }));
}

/**
 * The best products by the names of the records linked to them. Their own strengths, forms and packs narrow the result.
 * `link` is `{ index, productsOf(id), idsOf(product), othersOf(product) }`.
 */
export function linkedCandidates(products, link, query, reach, limit) {
  const hits = findHits(link.index.lexicon, query, reach);
  const ownHits = query.terms.map((term) => (term.naming ? new Map() : wholeHits(products.lexicon, term)));
  const entries = tallyHits(query, (credit, term, at) => {
    const creditProducts = (linked, gain) => {
      for (const { record } of linked) credit(link.productsOf(record.id), gain);
    };
    creditHits(creditProducts, term, hits[at]);
    creditHits(credit, term, ownHits[at]);
  });
  for (const entry of entries) entry.rough -= roughly(PENALTY.otherSubstance * link.othersOf(entry.record));

  const assess = createAssessor(
    query,
    hits.map((linkedHits, at) => (ownHits[at].size === 0 ? linkedHits : new Map([...linkedHits, ...ownHits[at]]))),
  );
  return bestEntries(entries, limit + SPARE).map(({ record, names, details }) => {
    const linkedNames = link.idsOf(record).flatMap((id) => link.index.entries.get(id)?.names ?? []);
    const verdict = assess(linkedNames, details.concat(...names.map((name) => name.words)));
    const penalty = PENALTY.linked + PENALTY.otherSubstance * link.othersOf(record);
    return { record, ...verdict, score: verdict.score - penalty };
  });
}
