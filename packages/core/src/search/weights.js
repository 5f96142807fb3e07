/** How well a typed word fits a listed one, from 0 to 1. */
export const FIT = {
  whole: 1,
  start: 0.8,
  inside: 0.5,
  pattern: 0.9,
  sameSound: 0.95,
  /** Taken from `sameSound` for a word in which every sound is a slip. */
  soundLoss: 2,
  /** Added to a guess each time that its brand has twice the products. */
  familiarity: 0.01,
  approximate: 0.3,
  /** Taken from a fit to two listed words run together, unless it is exact. */
  pairLoss: 0.05,
  /** Tablets for capsules, or either for strips. */
  akinForm: 0.5,
  /** The same number in another part: `20 tablets` for 20 mg, and any other way round. */
  countAsStrength: 0.95,
  misplacedNumber: 0.3,
};

/** What a word of the query is worth when it fits perfectly. */
export const WORTH = {
  firstName: 30,
  name: 14,
  chatter: 8,
  /** Shorter words are worth less, in proportion. */
  fullLength: 5,
  firstNumber: 12,
  number: 6,
  count: 3,
  form: 7,
  unit: 0.5,
  pack: 4,
  salt: 4,
  price: 0,
};

/** A word that fits the first word of a name is worth this many times more. */
export const LEAD_FACTOR = { firstName: 4, name: 3, chatter: 3, form: 4 };

export const BONUS = {
  /** For 625 while only `62` has been typed. It is never a match. */
  startOfNumber: 1,
  /** Whoever gives a strength and no form mostly means tablets or capsules. */
  usualForm: 0.3,
};

export const PENALTY = {
  /** For the first word of the brand that the query lacks, such as Plus or Extra, and then for each further one. */
  untypedWord: 5,
  furtherUntypedWord: 1,
  /** For each other substance of a combination that was found by its scientific name. */
  otherSubstance: 6,
  /** A product named as typed stands above one that is only linked to that name. */
  linked: 0.1,
};

/** A similar spelling is offered only if it scores this share of the best result. */
export const SIMILAR_SHARE = 0.6;
