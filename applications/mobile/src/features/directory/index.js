export { LinkedScreen } from './linked/LinkedScreen';
export { ListScreen, ScientificNamesScreen } from './list/ListScreen';
