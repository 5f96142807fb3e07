import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const COMMAND = fileURLToPath(new URL('../../bin/drug-directory.js', import.meta.url));

/** Runs the real command line with `settings` in its environment. Resolves to `{ status, stdout, stderr }`. */
export function runCommand(settings, args, { input = '' } = {}) {
  return new Promise((resolve) => {
    const options = { env: { ...process.env, ...settings }, maxBuffer: Infinity };
    const child = execFile(process.execPath, [COMMAND, ...args], options, (error, stdout, stderr) =>
      resolve({ status: child.exitCode, stdout, stderr }),
    );
    child.stdin.end(input);
  });
}

/** As `runCommand`, but a command that fails throws what it printed. */
export async function succeed(settings, args, options) {
  const { status, stderr } = await runCommand(settings, args, options);
  if (status !== 0) throw new Error(stderr);
}
