export { RenameScreen as default } from '@features/settings';
