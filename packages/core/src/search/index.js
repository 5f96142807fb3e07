export { createSearch, SEARCH_MODES } from './catalogueSearch.js';
export { filterByName } from './filter.js';
export { QUERY_LENGTH } from './query.js';
