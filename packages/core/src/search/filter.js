import { oncePer } from '../catalogue/index.js';
import { isNumber, withoutArticle, wordsOf } from './words.js';

const spacedNamesBy = oncePer((namesOf) => oncePer((record) => ` ${wordsOf(namesOf(record).join(' ')).join(' ')} `));

function patternFor(word) {
  // A number only starts a number: 5 is not in 2.5.
  if (isNumber(word)) return new RegExp(` ${word.replace('.', '\\.')}`);
  return new RegExp(`${word}| ${[...word].join(' ?')}| ${withoutArticle(word)} `);
}

/**
 * The records whose names hold every word of the query, in the order given. `namesOf(record)` returns an array, which
 * may hold nulls. Folded names are remembered for each `namesOf`, so pass the same function every time.
 */
export function filterByName(records, query, namesOf) {
  const patterns = wordsOf(query).map(patternFor);
  if (patterns.length === 0) return records;
  const spacedNames = spacedNamesBy(namesOf);
  return records.filter((record) => {
    const names = spacedNames(record);
    return patterns.every((pattern) => pattern.test(names));
  });
}
