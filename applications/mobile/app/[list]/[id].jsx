export { LinkedScreen as default } from '@features/directory';
