import { fold } from '../text/index.js';

const WORD = /\d+(?:\.\d+)?|[a-z\u00c0-\u024f\u0370-\u04ff\u0621-\u064a\u066e-\u06d3]+/g;
const ARTICLE = /^ال(?=...)/;

/** The folded words and numbers of a text. `Augmentin625` is two. */
export const wordsOf = (text) => fold(text).match(WORD) ?? [];

export const isNumber = (word) => word.charCodeAt(0) <= 57;

export const withoutArticle = (word) => word.replace(ARTICLE, '');
