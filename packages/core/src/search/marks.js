import { fold } from '../text/index.js';
import { isPattern, patternOf } from './pattern.js';
import { SHORTEST_INSIDE, typedWords } from './query.js';
import { canonical, isNumber, placedWords } from './words.js';

function rangesOf(typed, words) {
  if (isNumber(typed)) return words.filter((word) => canonical(word.text) === typed);
  if (isPattern(typed)) return words.filter((word) => patternOf(typed).test(word.text));
  return words.flatMap(({ text, start, end }, at) => {
    const next = words[at + 1];
    const offset = text.indexOf(typed);
    if (offset === 0 || (offset > 0 && typed.length >= SHORTEST_INSIDE)) {
      return [{ start: start + offset, end: start + offset + typed.length }];
    }
    const glued = next && (text + next.text).startsWith(typed);
    return glued ? [{ start, end: next.start + typed.length - (end - start) }] : [];
  });
}

/** A name as written, cut into `{ text, marked }`. Only what was typed letter for letter is marked, never a guess. */
export function markedParts(name, query) {
  const words = placedWords(fold(name));
  const ranges = typedWords(query).flatMap((typed) => rangesOf(typed, words));
  if (ranges.length === 0) return [{ text: name, marked: false }];
  const parts = [];
  let at = 0;
  for (const written of name) {
    const folded = fold(written);
    const last = parts[parts.length - 1];
    // A vowel mark folds to nothing, and stays with its letter.
    const marked = folded === '' && last ? last.marked : ranges.some(({ start, end }) => start <= at && at < end);
    if (last?.marked === marked) last.text += written;
    else parts.push({ text: written, marked });
    at += folded.length;
  }
  return parts;
}
