export { DirectoryList } from './DirectoryList';
export { filterRecords } from './filtering';
export { LinkedScreen } from './linked/LinkedScreen';
export { ListScreen, ScientificNamesScreen } from './list/ListScreen';
