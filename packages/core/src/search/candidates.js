import { createAssessor } from './assess.js';
import { findHits, SIMILAR, termHits } from './hits.js';
import { bestEntries, createTally, roughly } from './shortlist.js';
import { PENALTY } from './weights.js';

/** Judged beyond the number asked for, since the rough order is only nearly the final one. */
const SPARE = 25;
const NO_WORDING = { names: [], details: [] };

/** Naming terms go first, because the others only add to the entries that those brought in. */
function tallyHits({ terms }, creditTerm) {
  const tally = createTally();
  for (const naming of [true, false]) {
    terms.forEach((term, at) => {
      if (term.naming !== naming) return;
      tally.nextTerm();
      creditTerm(tally.credit, term, at);
    });
  }
  return tally.entries;
}

function creditHits(credit, { lexicon }, term, hits, mayAdmit = true) {
  hits.forEach(({ fit, match }, word) => {
    const { leads, others, narrows } = lexicon.uses.of(word);
    const gain = term.worth * fit;
    const spelt = match === SIMILAR ? 0 : term.bit;
    if (leads.length > 0) credit(leads, roughly(gain * term.leadFactor), spelt, mayAdmit && term.leadFactor > 1);
    if (others.length > 0) credit(others, roughly(gain), spelt, mayAdmit && term.naming);
    if (narrows.length > 0 && !term.loneLetter) credit(narrows, roughly(gain), spelt, false);
  });
}

/** The best records of an index by their own names, as `{ record, score, found, spelt, match }`. */
export function namedCandidates(index, query, reach, limit) {
  const hits = findHits(index.lexicon, query, reach);
  const entries = tallyHits(query, (credit, term, at) => creditHits(credit, index, term, hits[at]));
  const assess = createAssessor(query, hits);
  return bestEntries(entries, query, limit + SPARE).map((entry) => assess(entry.record, index.wording(entry)));
}

/** `vitamin c` is a name in full, where `amoxicillin c` is on its way to clavulanic acid. */
function endsAName(lexicon, { terms }) {
  const text = terms
    .slice(-2)
    .map((term) => term.text)
    .join('');
  return terms[terms.length - 1].loneLetter && lexicon.pairsStarting(text).some((pair) => pair.text === text);
}

/**
 * The best products by the names of the records linked to them. Their own names and details narrow the result.
 * `link` is `{ index, entriesOf(id), idsOf(product), othersOf(product) }`.
 */
export function linkedCandidates(products, link, query, reach, limit) {
  const hits = findHits(link.index.lexicon, query, reach);
  const ownHits = query.terms.map((term) =>
    term.role === 'firstName' ? new Map() : termHits(products.lexicon, term, reach, false),
  );
  const entries = tallyHits(query, (credit, term, at) => {
    const creditProducts = (linked, ...terms) => {
      for (const { record } of linked) credit(link.entriesOf(record.id), ...terms);
    };
    creditHits(creditProducts, link.index, term, hits[at]);
    creditHits(credit, products, term, ownHits[at], false);
  });
  for (const entry of entries) entry.rough -= roughly(PENALTY.otherSubstance * link.othersOf(entry.record));

  const allHits = hits.map((linked, at) => (ownHits[at].size === 0 ? linked : new Map([...linked, ...ownHits[at]])));
  const assess = createAssessor(query, allHits, !endsAName(link.index.lexicon, query));
  // A lone name is never looked for among the products' own words, which then need not be read.
  const narrowed = query.terms.length > 1 || query.terms[0].number;
  return bestEntries(entries, query, limit + SPARE).map((entry) => {
    const linked = link.idsOf(entry.record).flatMap((id) => link.index.entries.get(id) ?? []);
    const own = narrowed ? products.wording(entry) : NO_WORDING;
    const names = linked.flatMap((each) => link.index.wording(each).names);
    const verdict = assess(entry.record, { names, details: own.details }, own.names);
    verdict.score -= PENALTY.linked + PENALTY.otherSubstance * link.othersOf(entry.record);
    return verdict;
  });
}
