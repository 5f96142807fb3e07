export { ReportOutbox } from './ReportOutbox';
export { ReportScreen } from './ReportScreen';
