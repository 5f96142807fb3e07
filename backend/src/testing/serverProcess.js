import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { COMMAND } from './command.js';

/** `drug-directory serve` as a process of its own, on a free loopback port. `stop(signal)` resolves to its exit status. */
export async function startServerProcess(settings, { command = [process.execPath, COMMAND, 'serve'], cwd } = {}) {
  const env = { ...process.env, HOST: '127.0.0.1', PORT: '0', RATE_LIMIT_PER_MINUTE: '1000000000', ...settings };
  const child = spawn(command[0], command.slice(1), { env, cwd });
  const exited = once(child, 'close');
  let output = '';

  const url = await new Promise((resolve, reject) => {
    function hear(text) {
      output += text;
      const [, address] = /is at (\S+)\n/.exec(output) ?? [];
      if (address) resolve(address);
    }
    for (const stream of [child.stdout, child.stderr]) stream.setEncoding('utf8').on('data', hear);
    exited.then(() => reject(new Error(`The server did not start:\n${output}`)), reject);
  });

  async function call(method, path, { as, body } = {}) {
    const headers = {
      ...(as && { authorization: `Bearer ${as.token}` }),
      ...(body && { 'content-type': 'application/json' }),
    };
    const response = await fetch(`${url}/api${path}`, { method, headers, body: body && JSON.stringify(body) });
    return { status: response.status, body: JSON.parse((await response.text()) || 'null') };
  }

  async function stop(signal = 'SIGTERM') {
    child.kill(signal);
    return (await exited)[0];
  }

  return { url, pid: child.pid, call, stop, output: () => output };
}
