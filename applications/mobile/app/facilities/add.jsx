export { FacilityFormScreen as default } from '@features/facilities';
