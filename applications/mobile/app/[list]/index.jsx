export { ListScreen as default } from '@features/directory';
