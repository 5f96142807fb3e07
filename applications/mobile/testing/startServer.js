const { fork } = require('node:child_process');

/** One stand-in server for the whole run, in a process of its own, since jest compiles whatever it loads for a phone. */
module.exports = async function startServer() {
  const server = fork(require.resolve('./serveStandIn.mjs'));
  process.env.EXPO_PUBLIC_API_URL = await new Promise((resolve, reject) => {
    server.on('message', resolve);
    server.on('exit', () => reject(new Error('The stand-in server did not start.')));
  });
  // The server closes when this process ends, and must not keep it from ending.
  server.unref();
  server.channel.unref();
};
