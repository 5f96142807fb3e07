export { splitIngredients } from './joints.js';
export { READ_FIELDS, readProduct } from './product.js';
export { substanceKey } from './spelling.js';
export { memoised } from './tables.js';
export { createSubstanceReader } from './substances.js';

/** Raise it with any change to this folder's rules or tables: the server then derives every product again. */
export const RULES_VERSION = 2;
