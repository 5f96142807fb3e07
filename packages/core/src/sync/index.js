export { createReplica } from './replica.js';
export { createSerial } from './serial.js';
export { PAID_PREFIX } from './storedStream.js';
