import { fold } from '@drug-directory/core/text';

const RIAL = String.raw`y\.?e?\.?r\.?|(?:yemeni )?ri?y?als?|(?:بال|ال)?ري?ال(?:ات)?(?: (?:ال)?يمني)?|ر\.? ?ي\.?`;
const QUOTED_IN_YEMEN = String.raw`(?:us)?\$|€|usd|eur|sar|sr|dollars?|euros?|(?:بال|ال)?(?:دولار|يورو|ريال (?:ال)?سعودي)|ر\.? ?س\.?`;
const FOREIGN = String.raw`${QUOTED_IN_YEMEN}|£|gbp|egp|l\.?e\.?|lbp|l\.?l\.?|aed|jod|(?:بال|ال)?(?:جنيه|ليره|درهم|دينار)|ج\.? ?م\.?|ل\.? ?ل\.?`;
const LETTER = String.raw`[a-z\u0621-\u064a]`;
const CURRENCY = new RegExp(`(?<!${LETTER})(?:(${FOREIGN})|${RIAL})(?!${LETTER})`);

/** Folded text without its currency word, and that word if it names anything but Yemen's rial. */
export function splitCurrency(folded) {
  const found = CURRENCY.exec(folded);
  return { rest: found ? folded.replace(found[0], ' ').trim() : folded, foreign: found?.[1] ?? null };
}

/** Yemeni agents also price in these, so such a list may be meant for real use. */
export const isQuotedInYemen = (currency) => new RegExp(`^(?:${QUOTED_IN_YEMEN})$`).test(currency);

export const foreignCurrencyOf = (header) => splitCurrency(fold(header).replaceAll('_', ' ')).foreign;
