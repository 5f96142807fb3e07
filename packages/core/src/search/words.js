import { fold } from '../text/index.js';

export const LETTERS = 'a-z\\u00c0-\\u024f\\u0370-\\u04ff\\u0621-\\u064a\\u066e-\\u06d3';
export const NUMBER = '\\d+(?:\\.\\d+)?';

const WORD = new RegExp(`${NUMBER}|[${LETTERS}]+`, 'g');
const ARTICLE = /^ال(?=...)/;

/** The folded words and numbers of a text. `Augmentin625` is two. */
export const wordsOf = (text) => fold(text).match(WORD) ?? [];

export const isNumber = (word) => word.charCodeAt(0) >= 48 && word.charCodeAt(0) <= 57;

/** `2.50` and `2.5` are one number. */
export const canonical = (word) => (isNumber(word) ? String(Number(word)) : word);

export const isArabic = (word) => word.charCodeAt(0) >= 0x600;

export const withoutArticle = (word) => word.replace(ARTICLE, '');
