import { InputError } from '../inputError.js';

const MEGABYTE = 1024 * 1024;

export const MAX_FILE_BYTES = 200 * MEGABYTE;
export const MAX_UNPACKED_BYTES = 400 * MEGABYTE;
export const MAX_ROWS = 500_000;
export const MAX_COLUMNS = 256;
export const MAX_CELLS = 20_000_000;
/** Title rows and blank rows count. */
export const HEADER_WITHIN_ROWS = 100;

export const overLimit = (what, limit) =>
  new InputError(`The file is over the limit of ${limit.toLocaleString('en')} ${what}. Split it into smaller files.`);

export const overByteLimit = (what, limit) => overLimit(`MB ${what}`, limit / MEGABYTE);
