import { MATCHES, REACH, SIMILAR } from './hits.js';
import { inOtherLayout } from './keyboard.js';
import { parseQuery, QUERY_LENGTH, typedWords, WILDCARDS } from './query.js';
import { judge, rank } from './ranking.js';

const SHORTEST_RETYPED = 4;

/** Whether a result is a real match rather than a similar spelling. */
export const isMatch = (result) => result.match !== MATCHES[SIMILAR];

const hasMatch = (results) => results.some((result) => result.match !== SIMILAR);
const asGuess = (result) => ({ ...result, match: SIMILAR });

/**
 * Answers a query as typed and, where that matches nothing, by its other readings.
 * `candidatesFor(query, reach)` does the finding; `adapt` may change the query first.
 */
export function answer(typed, limit, candidatesFor, { adapt = (query) => query, guessing = true } = {}) {
  const text = typed.trim().slice(0, QUERY_LENGTH.max);
  if (text.length < QUERY_LENGTH.min) return [];
  const read = (reading, reach) => {
    const query = adapt(parseQuery(reading));
    return query.terms.length === 0 ? [] : judge(candidatesFor(query, reach), query);
  };

  const results = read(text, guessing ? REACH.sounds : REACH.letters);
  if (guessing && !hasMatch(results)) {
    const plain = text.replace(WILDCARDS, ' ');
    if (plain !== text) results.push(...read(plain, REACH.sounds).map(asGuess));
    const retyped = inOtherLayout(plain);
    // Letters in the wrong layout fall apart into short words, which would match by chance.
    const plausible = typedWords(retyped)[0]?.length >= SHORTEST_RETYPED;
    if (plausible)
      results.push(...read(retyped, results.length === 0 ? REACH.sameConsonants : REACH.letters).map(asGuess));
    if (results.length === 0) results.push(...read(plain, REACH.anything));
  }
  return rank(results, limit).map(({ record, match }) => ({ record, match: MATCHES[match] }));
}
