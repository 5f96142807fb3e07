export { CorrectManufacturerScreen as default } from '@features/staff';
