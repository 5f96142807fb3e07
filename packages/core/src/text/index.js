export { fold, hasArabic, latinDigits, nameKey, tidy } from './fold.js';
export { companySortKey, compareKeys, indexLetter, sortKey } from './sortKey.js';
