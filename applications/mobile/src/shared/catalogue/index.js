export { useCatalogue, usePriceOf, useSyncStatus } from './hooks';
export { syncNow, useCatalogueSync } from './sync';
export { useProductDetails } from './useProductDetails';
