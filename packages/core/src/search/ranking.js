import { oncePer } from '../catalogue/index.js';
import { compareKeys, sortKey } from '../text/index.js';
import { PARTIAL, SIMILAR } from './hits.js';
import { SIMILAR_SHARE } from './weights.js';

/** A product that lacks one of these is not what was asked for, however well its name fits. */
const BINDING_ROLES = ['firstName', 'firstNumber'];
/** A product may leave these unsaid. */
const OPTIONAL_ROLES = ['unit', 'pack', 'price', 'count'];

const bitsOf = (terms) => terms.reduce((bits, term) => bits | term.bit, 0);
const holds = (bits, wanted) => (bits & wanted) === wanted;

const orderKeyOf = oncePer((record) =>
  sortKey(`${record.tradeNameEn ?? record.tradeNameAr ?? record.nameEn ?? record.nameAr} ${record.strength ?? ''}`),
);

const byRank = (a, b) =>
  a.match - b.match ||
  b.score - a.score ||
  (a.record.active === false) - (b.record.active === false) ||
  compareKeys(orderKeyOf(a.record), orderKeyOf(b.record)) ||
  compareKeys(a.record.id, b.record.id);

/**
 * Says which candidates are matches. A match has, letter for letter, every word of the query, or else all that the best
 * candidate has: the words that even that one lacks are strays.
 */
export function judge(candidates, { terms }) {
  const wanted = bitsOf(terms.filter((term) => !OPTIONAL_ROLES.includes(term.role)));
  const binding = bitsOf(terms.filter((term) => BINDING_ROLES.includes(term.role)));
  const top = Math.max(...candidates.map((candidate) => candidate.score));
  const forms = bitsOf(terms.filter((term) => term.role === 'form'));
  const best = candidates.reduce(
    (bits, { score, found, spelt }) => (score === top ? bits | (found & ~forms) | spelt : bits),
    0,
  );
  const needed = binding | (best & wanted);
  return candidates.map(({ record, score, found, spelt, match }) => {
    if (holds(spelt, wanted)) return { record, score, match };
    return {
      record,
      score,
      match: holds(spelt, needed) && (forms === 0 || (found & forms) !== 0) ? Math.max(match, PARTIAL) : SIMILAR,
    };
  });
}

/** The best `limit` results, each record once, without the similar ones that are far behind. */
export function rank(results, limit) {
  const floor = SIMILAR_SHARE * Math.max(...results.map((result) => result.score));
  const seen = new Set();
  return results
    .filter(({ match, score }) => match !== SIMILAR || score >= floor)
    .sort(byRank)
    .filter(({ record }) => !seen.has(record) && seen.add(record))
    .slice(0, limit);
}
