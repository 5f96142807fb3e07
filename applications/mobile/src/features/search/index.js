export { ProductPicker, ScientificNamePicker } from './pickers';
export { SearchIndexer } from './searchIndex';
export { SearchScreen } from './SearchScreen';
