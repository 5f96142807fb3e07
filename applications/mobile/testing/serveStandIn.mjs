import { startStandIn } from '@drug-directory/backend/testing/standIn.js';

const { url, close } = await startStandIn();
process.on('disconnect', close);
process.send(url);
