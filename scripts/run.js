import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

// `npm pack` prints its file's name, or JSON, on standard output, so the scripts that it runs keep off it.
const OUTPUT = process.env.npm_command === 'pack' ? process.stderr : process.stdout;
// npm hands its flags down to scripts, and under these an inner npm would do nothing here.
const OUTER_FLAG = /^npm_config_(global|location|prefix|dry_run)$/;
const inherited = Object.fromEntries(Object.entries(process.env).filter(([name]) => !OUTER_FLAG.test(name)));

const statusOf = (command, stdio, env) =>
  spawnSync(command, { cwd: ROOT, shell: true, stdio, env: { ...inherited, ...env } }).status;

export const succeeds = (command) => statusOf(command, 'ignore') === 0;

/** Runs a shell command in the project's root, and ends this script if it fails. */
export function run(command, env = {}) {
  OUTPUT.write(`\n$ ${command.slice(0, 100)}\n`);
  const status = statusOf(command, ['inherit', OUTPUT, 'inherit'], env);
  if (status !== 0) process.exit(status ?? 1);
}
