import { tidy } from './fold.js';

export const MAX_TEXT_LENGTH = 2000;
/** The most that a cell of a workbook holds. */
export const MAX_LONG_TEXT_LENGTH = 32_767;

// eslint-disable-next-line no-control-regex -- neither a workbook nor PostgreSQL can hold all of these
const CONTROLS = /[\0-\x08\x0e-\x1f\x7f]/g;
const UNTIDY = /[^!-~\u0621-\u0669 ]|^ | $| {2}/;

export const cleanText = (text) => (UNTIDY.test(text) ? tidy(text.replace(CONTROLS, '')) : text);
export const cleanLongText = (text) => text.replace(CONTROLS, '').replace(/\r\n?/g, '\n').trim();
