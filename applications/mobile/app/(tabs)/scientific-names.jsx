export { ScientificNamesScreen as default } from '@features/directory';
