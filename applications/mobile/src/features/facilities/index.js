export { FacilitiesScreen } from './FacilitiesScreen';
export { FacilityFormScreen } from './FacilityFormScreen';
export { FacilityScreen } from './FacilityScreen';
export { PendingFacilitiesScreen } from './PendingFacilitiesScreen';
