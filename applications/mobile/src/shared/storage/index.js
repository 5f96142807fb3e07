export { deviceStore } from './deviceStore';
export { onChangedElsewhere } from './otherTabs';
export { createStoredState } from './storedState';
