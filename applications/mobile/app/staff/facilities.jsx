export { PendingFacilitiesScreen as default } from '@features/facilities';
