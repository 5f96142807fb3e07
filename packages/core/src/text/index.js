export { fold, hasArabic, latinDigits, nameKey, tidy } from './fold.js';
export { companySortKey, compareKeys, indexLetter, sortKey } from './sortKey.js';
export { cleanLongText, cleanText, MAX_LONG_TEXT_LENGTH, MAX_TEXT_LENGTH } from './clean.js';
