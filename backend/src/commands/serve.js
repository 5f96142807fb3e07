import { readConfig } from '../config.js';
import { openDatabase } from '../database/index.js';

export default (program) =>
  program
    .command('serve')
    .description('serve the API and the web app on your data')
    .action(async () => {
      const config = readConfig();
      const { startServer } = await import('../server.js');
      const address = await startServer({ db: await openDatabase(config), config, defaultHost: '0.0.0.0' });
      console.log(`Drug Directory is at ${address}`);
    });
