import { fold } from '../text/index.js';

/** Turns `{ meaning: 'word word' }` into a Map from each folded word to its meaning. */
export const wordTable = (wordsByMeaning) =>
  new Map(
    Object.entries(wordsByMeaning).flatMap(([meaning, words]) =>
      words.split(/\s+/).map((word) => [fold(word), meaning]),
    ),
  );

export const wordSet = (words) => new Set(fold(words).split(/\s+/));

/** Looks a word up, also without the Arabic article and the particles that join it. */
export const lookUp = (table, word) =>
  table.get(word) ?? (word.charCodeAt(0) > 0x600 ? table.get(word.replace(/^(?:[بو]?ال|و?لل|و)/, '')) : undefined);

export function memoised(compute) {
  const results = new Map();
  return (text) => {
    let result = results.get(text);
    if (result === undefined && !results.has(text)) results.set(text, (result = compute(text)));
    return result;
  };
}
