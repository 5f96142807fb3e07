export { CorrectAgencyScreen, CorrectManufacturerScreen, CorrectProductScreen } from './CorrectionScreens';
export { HistoryScreen } from './HistoryScreen';
export { ReportsScreen } from './ReportsScreen';
export { StaffScreen } from './StaffScreen';
export { UserScreen } from './UserScreen';
export { UsersScreen } from './UsersScreen';
