import { fold } from '@drug-directory/core/text';

const RIAL = String.raw`y\.?e?\.?r\.?|(?:yemeni )?ri?y?als?|(?:بال|ال)?ري?ال(?:ات)?(?: (?:ال)?يمني)?|ر\.? ?ي\.?`;
const FOREIGN = String.raw`(?:us)?\$|[€£]|usd|eur|gbp|sar|sr|egp|l\.?e\.?|lbp|l\.?l\.?|aed|jod|dollars?|euros?|(?:بال|ال)?(?:دولار|جنيه|ليره|درهم|دينار|يورو|ريال (?:ال)?سعودي)|ر\.? ?س\.?|ج\.? ?م\.?|ل\.? ?ل\.?`;
const LETTER = String.raw`[a-z\u0621-\u064a]`;
const CURRENCY = new RegExp(`(?<!${LETTER})(?:(${FOREIGN})|${RIAL})(?!${LETTER})`);

/** Folded text without its currency word, and that word if it names anything but Yemen's rial. */
export function splitCurrency(folded) {
  const found = CURRENCY.exec(folded);
  return { rest: found ? folded.replace(found[0], ' ').trim() : folded, foreign: found?.[1] ?? null };
}

export const foreignCurrencyOf = (header) => splitCurrency(fold(header).replaceAll('_', ' ')).foreign;
