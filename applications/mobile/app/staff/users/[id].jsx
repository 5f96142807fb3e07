export { UserScreen as default } from '@features/staff';
