export { applyChanges, emptyCatalogue, oncePer, priceOf } from './catalogue.js';
export { decodeChanges, encodeChanges } from './columns.js';
export * from './links.js';
export { nameOf, tradeNameOf } from './names.js';
export { STREAMS } from './streams.js';
