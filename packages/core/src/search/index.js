export { createSearch, MOST_RESULTS, SEARCH_MODES } from './catalogueSearch.js';
export { filterByName } from './filter.js';
export { MATCHES } from './hits.js';
export { markedParts } from './marks.js';
export { QUERY_LENGTH } from './query.js';
export { isMatch } from './readings.js';
