export { AgencyProductScreen, AgencyScreen } from './AgencyScreen';
export { EditRecordScreen } from './editor/EditRecordScreen';
export { FieldChanges } from './editor/FieldChanges';
export { useCompanyOptions } from './editor/useCompanyOptions';
