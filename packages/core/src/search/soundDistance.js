import { ALPHABET, codesOf } from './sounds.js';

/** The cost of one plainly wrong, missing or extra consonant. */
export const SLIP = 20;
const SWAP = 15;
/** People seldom mistake how a word begins. */
const OTHER_OPENING = 8;
const UNFINISHED = { start: 10, perSound: 1 };
const TRAILING = { start: 10, perSound: 5 };
const SHORTEST_PART = 4;

/** The cost of writing one sound for another of the same group. A later line overrides an earlier one. */
const CONFUSIONS = [
  [12, 'aeiouywAIUEHY'],
  [16, 'mn td bf pf bv kg ks sS jS jz lr vw vU'],
  [8, 'aeiy aeou Ao Au Ae Iu YA Ye Ya'],
  [5, 'Qg Qj QC sz tT sT zT eiy ouw EA Eo Eu AH YI'],
  [2, 'Ie Ee Ei Ha Hh CS Ck'],
  [1, 'Qk Yi Yy bp fv gj'],
  [0, 'Aa Ea Ii Iy Uo Uu Uw'],
];
/** The cost of a sound that only one of the two words has. Arabic leaves short vowels unwritten. */
const OMISSIONS = [
  [10, 'hwY'],
  [8, 'AIU'],
  [6, 'iyoH'],
  [5, 'auE'],
  [3, 'e'],
];

const SIZE = ALPHABET.length;
const OMIT = new Array(SIZE).fill(SLIP);
const REPLACE = Array.from(ALPHABET, () => new Array(SIZE).fill(SLIP));
for (const [cost, sounds] of OMISSIONS) for (const code of codesOf(sounds)) OMIT[code] = cost;
for (const [cost, groups] of CONFUSIONS) {
  for (const codes of groups.split(' ').map(codesOf))
    for (const a of codes) for (const b of codes) REPLACE[a][b] = cost;
}
for (let code = 0; code < SIZE; code++) REPLACE[code][code] = 0;

const rows = [[], [], []];

/**
 * What it costs to hear `typed` as `listed`; anything over `limit` may come back as Infinity. With `loose`, the typed
 * word may also stop early or run on.
 */
export function soundDistance(typed, listed, limit, loose) {
  const width = listed.length;
  let older = rows[0];
  let above = rows[1];
  let row = rows[2];
  let best = Infinity;
  above[0] = REPLACE[typed[0]][listed[0]] < SLIP ? 0 : OTHER_OPENING;
  for (let j = 0; j < width; j++) above[j + 1] = above[j] + OMIT[listed[j]];

  for (let i = 0; i < typed.length; i++) {
    const sound = typed[i];
    const before = i > 0 ? typed[i - 1] : -1;
    const replace = REPLACE[sound];
    const omit = OMIT[sound];
    let diagonal = above[0];
    let cost = (row[0] = diagonal + omit);
    let lowest = cost;
    for (let j = 0; j < width; j++) {
      const other = listed[j];
      const up = above[j + 1];
      const replaced = diagonal + replace[other];
      cost += OMIT[other];
      if (replaced < cost) cost = replaced;
      if (up + omit < cost) cost = up + omit;
      if (other === before && j > 0 && sound === listed[j - 1] && older[j - 1] + SWAP < cost)
        cost = older[j - 1] + SWAP;
      if (cost < lowest) lowest = cost;
      row[j + 1] = cost;
      diagonal = up;
    }
    if (loose && width >= SHORTEST_PART) {
      const runOn = cost + TRAILING.start + TRAILING.perSound * (typed.length - 1 - i);
      if (runOn < best) best = runOn;
    }
    if (lowest > limit) return best;
    const spare = older;
    older = above;
    above = row;
    row = spare;
  }

  if (loose && typed.length >= SHORTEST_PART) {
    for (let j = SHORTEST_PART; j < width; j++) {
      const cut = above[j] + UNFINISHED.start + UNFINISHED.perSound * (width - j);
      if (cut < best) best = cut;
    }
  }
  return above[width] < best ? above[width] : best;
}
