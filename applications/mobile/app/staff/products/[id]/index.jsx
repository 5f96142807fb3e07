export { CorrectProductScreen as default } from '@features/staff';
