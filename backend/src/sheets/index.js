export { exportCsv, exportFile } from './exportFile.js';
export { formatReport } from './formatReport.js';
export { importFile } from './importFile.js';
