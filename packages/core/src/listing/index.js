export { leadingFirst, sortByName } from './alphabet.js';
export { choicesOf, FACETS, narrow, productsOfCountry } from './facets.js';
export { indexByLetter } from './letterIndex.js';
export { FREE_SORTS, PAID_SORTS, sortProducts, updateDateOf } from './productOrder.js';
export { newestDateOf, sortScientificNames } from './scientificNameOrder.js';
export { sectionsOf } from './sections.js';
