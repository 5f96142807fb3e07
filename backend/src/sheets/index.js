export { exportCsv, exportFile } from './exportFile.js';
export { importFile } from './importFile.js';
