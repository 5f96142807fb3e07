// Arabic joins its "and" to the next word, unless that is warfarin, a unit or "intravenous".
// A comma between digits, and a slash beside a digit or a unit, belong to a number or a name, as does the dash of
// "alfa - 2a".
const SEPARATOR =
  /[+،;؛&]|,(?!\d)|(?<!\d),|\s(?:and|with|و|-(?!\s+\d[ab]\b))\s|\sو(?!ارف|حد|ريد)(?=[\u0621-\u064a]{4})|(?<=[^\d\s/]{4}\s?)\/(?=\s?[^\d\s/]{5})|[()[\]]/gi;
// What is left of "A, B, and C" after the comma has split it.
const LOOSE_JOINT = /^(?:(?:and|with|و|-)(?:\s+|$))+|(?:\s(?:and|with|و|-))+$/gi;
const MORE_THAN_PLUS = /[^a-z\d +.]|\b(?:and|with)\b/i;

/** Splits a list of ingredients, never inside brackets. */
export function splitIngredients(text) {
  if (!MORE_THAN_PLUS.test(text))
    return text
      .split('+')
      .map((part) => part.trim())
      .filter(Boolean);
  const parts = [];
  let depth = 0;
  let start = 0;
  for (const { 0: sign, index } of text.matchAll(SEPARATOR)) {
    if (sign === '(' || sign === '[') depth++;
    else if (sign === ')' || sign === ']') depth = Math.max(0, depth - 1);
    else if (depth === 0) {
      parts.push(text.slice(start, index));
      start = index + sign.length;
    }
  }
  return [...parts, text.slice(start)].map((part) => part.trim().replace(LOOSE_JOINT, '')).filter(Boolean);
}
