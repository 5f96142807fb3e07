export const isPattern = (word) => /[*?]/.test(word);

const anyLetter = (part) => part.replace(/\?/g, '.');

/**
 * A test for a word with `*` and `?`. Each part is taken at its first place and never tried again (a lookahead does not
 * backtrack), so no number of stars makes it slow.
 */
export function patternOf(text) {
  const [first, ...rest] = text.split(/\*+/).map(anyLetter);
  const last = rest.length > 0 ? `.*${rest.pop()}` : '';
  const middle = rest.map((part, at) => `(?=(.*?${part}))\\${at + 1}`).join('');
  return new RegExp(`^${first}${middle}${last}$`);
}

/** The words of a lexicon that fit a pattern. Only those that hold its most telling part are tried. */
export function wordsLike(lexicon, text) {
  const parts = text.split(/[*?]+/);
  const longest = parts.reduce((a, b) => (b.length > a.length ? b : a));
  const starters = parts[0] === '' ? null : () => lexicon.holding(parts[0], true);
  const pattern = patternOf(text);
  const fits = (word) => pattern.test(word.text);
  const words = starters && parts[0].length + 1 >= longest.length ? starters() : lexicon.holding(longest, false);
  const single = words.filter(fits);
  if (single.length > 0 || !starters) return single;
  return starters().flatMap((word) => lexicon.pairsOf(word.id).filter(fits));
}
