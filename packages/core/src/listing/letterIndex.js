import { compareKeys, indexLetter } from '../text/index.js';
import { ORDERS, sortByName } from './alphabet.js';
import { sortProducts } from './productOrder.js';

// After every initial, and under no letter.
const DISCONTINUED = '3';

const alphabetically = (records, order, language) =>
  order === 'tradeName' ? sortProducts(records, { by: 'name', language }) : sortByName(records, order, language);

function letterOf(initial) {
  const letter = indexLetter(initial.slice(1));
  // A bare alif standing alone looks like a stray line.
  return letter === 'ا' ? 'أ' : letter;
}

/**
 * `at(index)` and `all()` read the records alphabetically, and `letters` maps an index to the letter that starts there.
 * A letter's records are sorted when the first of them is read, so a list of any length opens at once.
 */
export function indexByLetter(records, order, language) {
  const { initial } = ORDERS[order][language];
  const groups = new Map();
  for (const record of records) {
    const key = record.active === false ? DISCONTINUED : initial(record);
    const group = groups.get(key);
    if (group) group.push(record);
    else groups.set(key, [record]);
  }

  const letters = new Map();
  const lastFirst = [];
  let start = 0;
  for (const key of [...groups.keys()].sort(compareKeys)) {
    if (key !== DISCONTINUED) letters.set(start, letterOf(key));
    lastFirst.unshift({ start, members: groups.get(key), sorted: null });
    start += groups.get(key).length;
  }

  function at(index) {
    const group = lastFirst.find((each) => each.start <= index);
    return (group.sorted ??= alphabetically(group.members, order, language))[index - group.start];
  }

  let whole;
  return { letters, at, all: () => (whole ??= records.map((_, index) => at(index))) };
}
