export { groupLines, nextPosition, withLine } from './lines.js';
export * from './schemas.js';
export { amountOf, totalsOf } from './totals.js';
