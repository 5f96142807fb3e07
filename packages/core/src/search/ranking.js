import { oncePer } from '../catalogue/index.js';
import { compareKeys, sortKey } from '../text/index.js';
import { PARTIAL, SIMILAR } from './hits.js';
import { holds } from './query.js';
import { titleOf } from './shortlist.js';
import { SIMILAR_SHARE } from './weights.js';

const orderKeyOf = oncePer((record) => sortKey(`${titleOf(record)} ${record.strength ?? ''}`));

/** Of substances that fit equally, the shortest has the least that was not asked for. Products keep the alphabet. */
const lengthOf = (record) => ('tradeNameEn' in record ? 0 : titleOf(record).length);

const byRank = (a, b) =>
  a.match - b.match ||
  b.score - a.score ||
  (a.record.active === false) - (b.record.active === false) ||
  lengthOf(a.record) - lengthOf(b.record) ||
  compareKeys(orderKeyOf(a.record), orderKeyOf(b.record)) ||
  compareKeys(a.record.id, b.record.id);

/**
 * Says which candidates are matches. A match has every word of the name letter for letter: `humulin r` does not match
 * Humulin N. It also has the strength and the form, or at least as much of them as the best candidate has, so that a
 * stray number does not empty the result and `tablets` finds capsules where there are no tablets.
 */
export function judge(candidates, { bits }) {
  const top = Math.max(...candidates.map((candidate) => candidate.score));
  const needed = candidates.reduce(
    (sum, { score, spelt }) => (score === top ? sum | (spelt & bits.all) : sum),
    bits.names,
  );

  function matchOf({ found, spelt, match }) {
    if (holds(spelt, bits.all)) return match;
    const described = holds(found, bits.strength) && (bits.forms === 0 || (found & bits.forms) !== 0);
    return described && holds(spelt, needed) ? Math.max(match, PARTIAL) : SIMILAR;
  }

  const judged = candidates.map((candidate) => ({ ...candidate, match: matchOf(candidate) }));
  const matches = judged.filter(({ match }) => match !== SIMILAR);
  if (matches.length === 0) return judged.filter(({ found }) => (found & bits.names) !== 0);
  // Beside real matches, a guess must differ in its spelling alone.
  const shared = matches.reduce((sum, { spelt }) => sum & spelt, bits.all);
  return judged.filter(({ found, spelt }) => holds((found & bits.names) | spelt, shared));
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
