export { filterByName } from './filter.js';
