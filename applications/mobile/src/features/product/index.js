export { AgentContact } from './detail/AgentContact';
export { ProductScreen } from './detail/ProductScreen';
export { DrawnPack } from './DrawnPack';
export { DiscontinuedBadge, StaleBadge } from './marks';
export { likelyRowHeight, ProductRow } from './ProductRow';
export { useSavedProducts } from './savedProducts';
export { factsOf, substancesOf } from './wording';
