import { compareKeys } from '../text/index.js';
import { holds } from './query.js';

const COMPLETE = 1e6;

let round = 0;

/** The first `count` items in the order of `compare`, without sorting them all. */
function firstOf(items, count, compare) {
  let kept = [];
  let last = null;
  for (let at = 0; at < items.length; at++) {
    if (last !== null && compare(items[at], last) > 0) continue;
    if (kept.push(items[at]) === count * 2) {
      kept = kept.sort(compare).slice(0, count);
      last = kept[count - 1];
    }
  }
  return kept.length > count ? kept.sort(compare).slice(0, count) : kept;
}

export const titleOf = (record) => record.tradeNameEn ?? record.tradeNameAr ?? record.nameEn ?? record.nameAr;

// A total order, so that the same catalogue gives the same answer in whatever order its records arrived.
const byRoughScore = (a, b) =>
  b.rough - a.rough ||
  (a.record.active === false) - (b.record.active === false) ||
  compareKeys(titleOf(a.record), titleOf(b.record)) ||
  compareKeys(a.record.id, b.record.id);

/**
 * Adds up, for each entry, the best gain of each term. Sums are kept on the entries,
 * marked with the round that wrote them, which is several times faster on Hermes than a Map.
 */
export function createTally() {
  const start = ++round;
  const entries = [];
  return {
    entries,
    nextTerm: () => round++,
    credit(list, gain, spelt, admitting) {
      const now = round;
      for (let at = 0; at < list.length; at++) {
        const entry = list[at];
        if (entry.round < start) {
          if (!admitting) continue;
          entry.rough = 0;
          entry.spelt = 0;
          entries.push(entry);
        }
        if (entry.round !== now) {
          entry.round = now;
          entry.gain = 0;
        }
        entry.spelt |= spelt;
        if (gain > entry.gain) {
          entry.rough += gain - entry.gain;
          entry.gain = gain;
        }
      }
    },
  };
}

/** Scores are whole numbers here, because sums of fractions depend on their order. */
export const roughly = (score) => Math.round(score * 100);

/** Those that spell out the whole query go first, so that no real match is crowded out by a better-scoring guess. */
export function bestEntries(entries, { bits }, count) {
  for (let at = 0; at < entries.length; at++) if (holds(entries[at].spelt, bits.all)) entries[at].rough += COMPLETE;
  return firstOf(entries, count, byRoughScore);
}
