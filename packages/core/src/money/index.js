import { latinDigits, tidy } from '../text/index.js';

const MINOR_UNITS_PER_RIAL = 100;
/** A hundred billion rials: above any real price, and exact as a JavaScript number. */
export const MAX_PRICE = 1e13;

const TYPED_RIALS = /^(?:\d+|[1-9]\d{0,2}(?:,\d{3})+)(?:\.\d{1,2})?$/;

export const toMinorUnits = (rials) => Math.round(rials * MINOR_UNITS_PER_RIAL);

export const toRials = (minorUnits) => minorUnits / MINOR_UNITS_PER_RIAL;

/** A price as a person types it, in either kind of digits, in minor units. Null if it is no price or could be two. */
export function parseRials(typed) {
  const text = latinDigits(tidy(typed));
  return TYPED_RIALS.test(text) ? toMinorUnits(Number(text.replace(/,/g, ''))) : null;
}

export const groupThousands = (whole) => String(whole).replace(/\B(?=(\d{3})+$)/g, ',');

/** Rials with grouped thousands, and decimals only where there are some. A sum too large for a number comes as its digits. */
export function formatRials(minorUnits) {
  const digits = (typeof minorUnits === 'string' ? minorUnits : minorUnits.toFixed(0)).padStart(3, '0');
  const [whole, decimals] = [digits.slice(0, -2), digits.slice(-2)];
  const grouped = groupThousands(whole);
  return decimals === '00' ? grouped : `${grouped}.${decimals}`;
}
