import { oncePer } from '../catalogue/index.js';
import { compareKeys, sortKey } from '../text/index.js';
import { PARTIAL, SIMILAR } from './hits.js';
import { SIMILAR_SHARE } from './weights.js';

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
 * Says which candidates are matches. A match has every word of the query letter for letter, or else all that the best
 * candidate has: the words that even that one lacks are strays. The brand, the strength and the form are never strays.
 */
export function judge(candidates, { terms }) {
  const bitsOf = (...roles) => terms.reduce((bits, term) => (roles.includes(term.role) ? bits | term.bit : bits), 0);
  const names = bitsOf('firstName', 'name');
  const [strength, forms] = [bitsOf('firstNumber'), bitsOf('form')];
  const wanted = names | strength | forms | bitsOf('number');
  const top = Math.max(...candidates.map((candidate) => candidate.score));
  const needed = candidates
    .filter((candidate) => candidate.score === top)
    .reduce((bits, { found, spelt }) => bits | (found & names) | (spelt & wanted), bitsOf('firstName'));

  function matchOf({ found, spelt, match }) {
    if (holds(spelt, wanted)) return match;
    const described = holds(found, strength) && (forms === 0 || (found & forms) !== 0);
    return described && holds(spelt, needed) ? Math.max(match, PARTIAL) : SIMILAR;
  }

  const judged = candidates.map((candidate) => ({ ...candidate, match: matchOf(candidate) }));
  if (judged.every(({ match }) => match === SIMILAR)) return judged;
  // Beside real matches, a guess must differ in its spelling alone.
  return judged.filter(({ found, spelt, match }) => match !== SIMILAR || holds((found & names) | spelt, needed));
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
