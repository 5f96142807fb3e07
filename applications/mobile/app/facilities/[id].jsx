export { FacilityScreen as default } from '@features/facilities';
