export { FindProductScreen as default } from '@features/staff';
